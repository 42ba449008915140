import { getLocales } from 'expo-localization';

const [locale] = getLocales();

export const languageTag = locale.languageTag;
export const decimalSeparator = locale.decimalSeparator ?? '.';

export const settings = {
  title: 'Settings',
  appearance: 'Appearance',
  themes: { dark: 'Dark', light: 'Light', system: 'System' },
  version: 'Countersign {{version}}',
} as const;

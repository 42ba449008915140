import Constants from 'expo-constants';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useIdentity } from '@/auth/session-context';
import { AppText } from '@/components/app-text';
import { FilterChips } from '@/components/filter-chips';
import { ScrollContent } from '@/components/screen/scroll-content';
import { StackScreen } from '@/components/screen/stack-screen';
import { SectionHeader } from '@/components/section-header';
import { AbsenceSettings } from '@/features/absence/absence-settings';
import { AccountSettings } from '@/features/account/account-settings';
import { SignOutButton } from '@/features/account/sign-out-button';
import { NotificationSettings } from '@/features/alerts/notification-settings';
import { THEME_PREFERENCES, useThemePreference } from '@/theme/theme-preference';
import { spacing } from '@/theme/tokens';

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation();
  const { user } = useIdentity();
  const themePreference = useThemePreference((state) => state.preference);
  return (
    <StackScreen title={t('settings.title')} subtitle={user.email}>
      <ScrollContent>
        <NotificationSettings />
        <AbsenceSettings />
        <AccountSettings />
        <SectionHeader title={t('settings.appearance')} />
        <FilterChips
          options={THEME_PREFERENCES.map((value) => ({
            value,
            label: t(`settings.themes.${value}`),
          }))}
          selectedValue={themePreference}
          onSelect={(preference) => useThemePreference.setState({ preference })}
        />
        <View style={styles.signOut}>
          <SignOutButton />
        </View>
        <AppText variant="caption" tone="neutral" style={styles.version}>
          {t('settings.version', { version: Constants.expoConfig?.version ?? '' })}
        </AppText>
      </ScrollContent>
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  signOut: { marginTop: spacing.xl },
  version: { textAlign: 'center', paddingTop: spacing.sm },
});

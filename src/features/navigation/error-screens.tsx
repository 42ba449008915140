import { type ErrorBoundaryProps, router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/screen/empty-state';
import { Screen } from '@/components/screen/screen';
import { AppThemeProvider } from '@/theme/app-theme-provider';

export function NotFoundScreen(): ReactElement {
  const { t } = useTranslation();
  const action = { label: t('common.errors.goToInbox'), onPress: () => router.dismissTo('/') };
  return (
    <Screen>
      <EmptyState
        icon="help"
        tone="neutral"
        title={t('common.errors.notFound')}
        hint={t('common.errors.notFoundHint')}
        action={action}
      />
    </Screen>
  );
}

/** Replaces the root layout, so it provides the theme itself. */
export function CrashScreen({ retry }: ErrorBoundaryProps): ReactElement {
  const { t } = useTranslation();
  const action = { label: t('common.retry'), onPress: () => void retry() };
  return (
    <AppThemeProvider>
      <Screen>
        <EmptyState
          icon="alert"
          tone="error"
          title={t('common.errors.crashTitle')}
          hint={t('common.errors.crashHint')}
          action={action}
        />
      </Screen>
    </AppThemeProvider>
  );
}

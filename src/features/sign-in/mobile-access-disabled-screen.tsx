import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAuth } from '@/auth/auth-context';
import { EmptyState } from '@/components/screen/empty-state';
import { Screen } from '@/components/screen/screen';

export function MobileAccessDisabledScreen(): ReactElement {
  const { t } = useTranslation();
  const signOut = useAuth((state) => state.signOut);
  return (
    <Screen>
      <EmptyState
        icon="phone-portrait-outline"
        tone="warning"
        title={t('signIn.blockedTitle')}
        hint={t('signIn.blockedHint')}
        action={{ label: t('signIn.signOut'), onPress: () => void signOut() }}
      />
    </Screen>
  );
}

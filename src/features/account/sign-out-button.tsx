import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAuth } from '@/auth/auth-context';
import { Button } from '@/components/button';

export function SignOutButton(): ReactElement {
  const { t } = useTranslation();
  const signOut = useAuth((state) => state.signOut);
  return (
    <Button
      variant="destructive"
      icon="log-out-outline"
      label={t('signIn.signOut')}
      onPress={() => void signOut()}
    />
  );
}

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAuth } from '@/auth/auth-context';
import { Button } from '@/components/button';
import { SignInLayout } from '@/features/sign-in/sign-in-layout';

import { WorkspaceList } from './workspace-list';

export function WorkspaceChoiceStep(): ReactElement {
  const { t } = useTranslation();
  const signOut = useAuth((state) => state.signOut);
  return (
    <SignInLayout
      title={t('account.workspaces.chooseTitle')}
      hint={t('account.workspaces.chooseHint')}
    >
      <WorkspaceList />
      <Button variant="text" label={t('signIn.signOut')} onPress={() => void signOut()} />
    </SignInLayout>
  );
}

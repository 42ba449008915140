import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAuth } from '@/auth/auth-context';
import { useSession } from '@/auth/session-context';
import { Button } from '@/components/button';
import { ConfirmSheet } from '@/components/sheet/confirm-sheet';
import { countQueuedChanges } from '@/outbox/outbox-storage';

export function SignOutButton(): ReactElement {
  const { t } = useTranslation();
  const { userId } = useSession();
  const signOut = useAuth((state) => state.signOut);
  const [queuedCount, setQueuedCount] = useState(0);

  async function requestSignOut(): Promise<void> {
    const count = await countQueuedChanges(userId);
    if (count > 0) setQueuedCount(count);
    else await signOut();
  }

  return (
    <>
      <Button
        variant="destructive"
        icon="log-out-outline"
        label={t('signIn.signOut')}
        onPress={() => void requestSignOut()}
      />
      {queuedCount > 0 && (
        <ConfirmSheet
          title={t('account.queuedSignOut.title')}
          message={t('account.queuedSignOut.message', { count: queuedCount })}
          confirmLabel={t('account.queuedSignOut.confirm')}
          cancelLabel={t('account.queuedSignOut.cancel')}
          onConfirm={() => void signOut()}
          onClose={() => setQueuedCount(0)}
        />
      )}
    </>
  );
}

import { useTranslation } from 'react-i18next';

import { useSession } from '@/auth/session-context';

/** Returns a function that shows the signed-in user as "You". */
export function useDisplayName(): (userId: string | null, name: string) => string {
  const { t } = useTranslation();
  const session = useSession();
  return (userId, name) => (userId === session.userId ? t('common.you') : name);
}

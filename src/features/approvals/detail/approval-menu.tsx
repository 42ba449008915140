import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useIsOnline } from '@/api/connectivity';
import type { ApprovalDetail } from '@/api/schema';
import { IconButton } from '@/components/button';
import { ActionSheet } from '@/components/sheet/action-sheet';

import { formatApprovalNumber } from '../presentation';
import type { ApprovalSheetName } from './approval-sheets';

const MENU_ACTIONS = [
  { name: 'comment', icon: 'chatbubble-outline' },
  { name: 'reassign', icon: 'swap-horizontal' },
] as const;

type Props = { approval: ApprovalDetail; onOpenSheet: (name: ApprovalSheetName) => void };

/** The actions for which a decider's footer has no room. */
export function ApprovalMenu({ approval, onOpenSheet }: Props): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const [isOpen, setIsOpen] = useState(false);
  const actions = MENU_ACTIONS.filter(({ name }) => approval.allowedActions.includes(name)).map(
    ({ name, icon }) => ({
      icon,
      label: t(`approvals.actions.${name}`),
      onPress: () => onOpenSheet(name),
    }),
  );
  return (
    <>
      <IconButton
        icon="ellipsis-horizontal"
        label={t('common.moreActions')}
        disabled={!isOnline}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <ActionSheet
          title={formatApprovalNumber(approval)}
          subtitle={approval.subject}
          actions={actions}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

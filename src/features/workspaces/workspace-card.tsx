import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import type { WorkspaceMembership } from '@/api/schema';
import { AppText } from '@/components/app-text';
import { Avatar } from '@/components/avatar';
import { TouchableCard } from '@/components/card';
import { Icon } from '@/components/icon';
import { Column, Row } from '@/components/layout';
import { StatusChip } from '@/components/status-chip';
import { useColors } from '@/theme/theme';
import { joinParts } from '@/utils/text';

type Props = {
  workspace: WorkspaceMembership;
  isCurrent: boolean;
  isOpening: boolean;
  onPress: () => void;
};

export function WorkspaceCard({ workspace, isCurrent, isOpening, onPress }: Props): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const { name, domain, role, unreadCount, mobileEnabled, requiresSignIn } = workspace;
  const chips = [
    isCurrent && (
      <StatusChip key="current" tone="primary" label={t('account.workspaces.current')} />
    ),
    unreadCount > 0 && (
      <StatusChip
        key="unread"
        tone="info"
        label={t('account.workspaces.unread', { count: unreadCount })}
      />
    ),
    !mobileEnabled && (
      <StatusChip key="off" tone="neutral" label={t('account.workspaces.mobileAccessOff')} />
    ),
    mobileEnabled && requiresSignIn && (
      <StatusChip key="signIn" tone="warning" label={t('account.workspaces.requiresSignIn')} />
    ),
  ].filter(Boolean);

  return (
    <TouchableCard
      disabled={!mobileEnabled}
      aria-busy={isOpening}
      style={isCurrent && { borderColor: colors.primaryOutline }}
      onPress={onPress}
    >
      <Row gap="md">
        <Avatar name={name} size={44} />
        <Column fill gap="xs">
          <Column>
            <AppText variant="rowTitle" numberOfLines={2}>
              {name}
            </AppText>
            <AppText variant="secondary" tone="neutral" numberOfLines={1}>
              {joinParts(t(`directory.roles.${role}`), domain)}
            </AppText>
          </Column>
          {chips.length > 0 && (
            <Row wrap gap="xs">
              {chips}
            </Row>
          )}
        </Column>
        {isOpening ? (
          <ActivityIndicator aria-hidden color={colors.primary} />
        ) : isCurrent ? (
          <Icon name="checkmark-circle" size={24} color="primary" />
        ) : (
          <Icon name="chevron-forward" size={18} color="onSurfaceVariant" />
        )}
      </Row>
    </TouchableCard>
  );
}

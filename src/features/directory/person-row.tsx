import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Member } from '@/api/schema';
import { useSession } from '@/auth/session-context';
import { AppText } from '@/components/app-text';
import { TouchableCard } from '@/components/card';
import { Icon } from '@/components/icon';
import { Column } from '@/components/layout';
import { StatusChip } from '@/components/status-chip';
import { isCurrent } from '@/features/absence/presentation';
import { useAbsences } from '@/features/absence/queries';
import { openRecord } from '@/features/navigation/open-record';
import { spacing } from '@/theme/tokens';
import { joinParts } from '@/utils/text';
import { useNow } from '@/utils/use-now';

import { PersonAvatar } from './person-avatar';

/** Opens the person's profile. */
export function PersonRow({ member }: { member: Member }): ReactElement {
  const { t } = useTranslation();
  const { userId } = useSession();
  const now = useNow();
  const isAway = useAbsences().data?.some(
    (absence) => absence.userId === member.id && isCurrent(absence, now),
  );
  return (
    <TouchableCard style={styles.row} onPress={() => openRecord({ type: 'user', id: member.id })}>
      <PersonAvatar userId={member.id} name={member.name} size={40} />
      <Column fill>
        <AppText variant="rowTitle" numberOfLines={2}>
          {member.name}
        </AppText>
        <AppText variant="secondary" tone="neutral" numberOfLines={2}>
          {joinParts(member.title ?? t(`directory.roles.${member.role}`), member.team)}
        </AppText>
      </Column>
      {member.id === userId && <StatusChip tone="primary" label={t('common.you')} />}
      {isAway && <StatusChip tone="warning" label={t('directory.away')} />}
      <Icon name="chevron-forward" size={18} color="onSurfaceVariant" />
    </TouchableCard>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
});

import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/app-text';
import { Card } from '@/components/card';
import { Column } from '@/components/layout';
import { spacing } from '@/theme/tokens';

import { PersonAvatar } from './person-avatar';
import { useDisplayName } from './use-display-name';

/** A person's part in a record, for a wrapping `Row` of tiles. */
export function PersonTile({
  label,
  userId,
  name,
}: {
  label: string;
  userId: string;
  name: string;
}): ReactElement {
  const getDisplayName = useDisplayName();
  return (
    <Card accessible style={styles.tile}>
      <PersonAvatar userId={userId} name={name} />
      <Column fill>
        <AppText variant="caption" tone="neutral">
          {label}
        </AppText>
        <AppText variant="rowTitle" numberOfLines={2}>
          {getDisplayName(userId, name)}
        </AppText>
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    flexBasis: 140,
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
});

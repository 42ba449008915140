import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { PersonAvatar } from '@/features/directory/person-avatar';
import { useColors } from '@/theme/theme';
import { cornerRadius } from '@/theme/tokens';

import { useOnlineUserIds } from './presence';

type Props = { userId: string; name: string; size?: number };

/** A person's avatar on a card, with a dot while they are online. */
export function PresenceAvatar(props: Props): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const isOnline = useOnlineUserIds().includes(props.userId);
  return (
    <View>
      <PersonAvatar {...props} />
      {isOnline && (
        <View
          role="img"
          aria-label={t('chat.online')}
          style={[styles.dot, { backgroundColor: colors.primary, borderColor: colors.surface }]}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  dot: {
    position: 'absolute',
    right: -2,
    bottom: -2,
    width: 14,
    height: 14,
    borderWidth: 2,
    borderRadius: cornerRadius.full,
  },
});

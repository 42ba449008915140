import { type BottomTabNavigationOptions, Tabs } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useHasPermission } from '@/auth/session-context';
import { Icon, type IconName } from '@/components/icon';
import { useApprovalCounts } from '@/features/approvals/queries';
import { useUnreadMessageCount } from '@/features/chat/queries';
import { useInboxCounts } from '@/features/inbox/queries';
import { useColors } from '@/theme/theme';
import { fontFamilies, spacing } from '@/theme/tokens';

import { useOpenPendingLink } from './pending-link';

const TAB_BAR_HEIGHT = 60;
const MAXIMUM_BADGE_COUNT = 99;

function buildTabOptions(
  title: string,
  icon: IconName,
  idleIcon: IconName,
  count = 0,
): BottomTabNavigationOptions {
  return {
    title,
    tabBarAccessibilityLabel: count ? `${title}, ${count}` : title,
    tabBarBadge: count > MAXIMUM_BADGE_COUNT ? `${MAXIMUM_BADGE_COUNT}+` : count || undefined,
    tabBarIcon: ({ focused }) => (
      <Icon
        name={focused ? icon : idleIcon}
        size={24}
        color={focused ? 'primary' : 'onSurfaceVariant'}
      />
    ),
  };
}

export function TabsLayout(): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const canDecide = useHasPermission('decide_approvals');
  const unreadCount = useInboxCounts()?.unreadCount;
  const approvalCounts = useApprovalCounts();
  const openApprovalCount =
    approvalCounts && approvalCounts.pendingCount + approvalCounts.escalatedCount;
  const unreadMessageCount = useUnreadMessageCount();
  useOpenPendingLink();

  return (
    <Tabs
      screenOptions={{
        headerShown: false,
        tabBarLabelPosition: 'below-icon',
        tabBarInactiveTintColor: colors.onSurfaceVariant,
        tabBarStyle: [styles.bar, { height: TAB_BAR_HEIGHT + insets.bottom }],
        tabBarLabelStyle: styles.label,
        tabBarBadgeStyle: [styles.badge, { color: colors.onPrimary }],
      }}
    >
      <Tabs.Screen
        name="index"
        options={buildTabOptions(
          t('common.tabs.inbox'),
          'file-tray',
          'file-tray-outline',
          unreadCount,
        )}
      />
      <Tabs.Protected guard={canDecide}>
        <Tabs.Screen
          name="approvals"
          options={buildTabOptions(
            t('common.tabs.approvals'),
            'shield-checkmark',
            'shield-checkmark-outline',
            openApprovalCount,
          )}
        />
      </Tabs.Protected>
      <Tabs.Screen
        name="tasks"
        options={buildTabOptions(t('common.tabs.tasks'), 'checkbox', 'checkbox-outline')}
      />
      <Tabs.Screen
        name="chat"
        options={buildTabOptions(
          t('common.tabs.chat'),
          'chatbubbles',
          'chatbubbles-outline',
          unreadMessageCount,
        )}
      />
      <Tabs.Screen
        name="more"
        options={buildTabOptions(t('common.tabs.more'), 'grid', 'grid-outline')}
      />
    </Tabs>
  );
}

const styles = StyleSheet.create({
  bar: { paddingTop: spacing.xs },
  label: {
    fontFamily: fontFamilies.semibold,
    fontSize: 12,
    lineHeight: 16,
    marginHorizontal: -spacing.xs,
    maxWidth: '120%',
  },
  badge: { fontFamily: fontFamilies.bold, fontSize: 12, end: -8 },
});

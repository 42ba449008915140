import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useIdentity } from '@/auth/session-context';
import { AppText } from '@/components/app-text';
import { Icon } from '@/components/icon';
import { Sheet } from '@/components/sheet/sheet';
import { Touchable } from '@/components/touchable';
import { useColors } from '@/theme/theme';
import { cornerRadius, spacing } from '@/theme/tokens';

import { useWorkspaces } from './queries';
import { WorkspaceList } from './workspace-list';

/** The button that opens the workspace picker, for a person who has more than one workspace. */
export function WorkspaceSwitcher(): ReactElement | null {
  const { t } = useTranslation();
  const colors = useColors();
  const { user, workspace } = useIdentity();
  const { data: workspaces = [] } = useWorkspaces();
  const [isOpen, setIsOpen] = useState(false);
  const closeSheet = (): void => setIsOpen(false);
  if (workspaces.length < 2) return null;
  return (
    <>
      <Touchable
        aria-label={t('account.workspaces.switchTitle')}
        style={[
          styles.button,
          { backgroundColor: colors.surface, borderColor: colors.outlineVariant },
        ]}
        onPress={() => setIsOpen(true)}
      >
        <Icon name="swap-horizontal" size={16} color="onSurfaceVariant" />
        <AppText variant="label" tone="neutral">
          {t('account.workspaces.switch')}
        </AppText>
      </Touchable>
      {isOpen && (
        <Sheet
          title={t('account.workspaces.switchTitle')}
          subtitle={user.email}
          onClose={closeSheet}
        >
          <WorkspaceList currentWorkspaceId={workspace.id} onOpened={closeSheet} />
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    borderWidth: 1,
    borderRadius: cornerRadius.full,
  },
});

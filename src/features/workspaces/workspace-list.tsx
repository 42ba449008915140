import { useMutation } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { WorkspaceMembership } from '@/api/schema';
import { useAuth } from '@/auth/auth-context';
import { SubmitError } from '@/components/form/submit-error';
import { Column } from '@/components/layout';
import { QueryPlaceholder } from '@/components/screen/query-content';
import { ConfirmSheet } from '@/components/sheet/confirm-sheet';

import { useWorkspaces } from './queries';
import { WorkspaceCard } from './workspace-card';

type Props = { currentWorkspaceId?: string; onOpened?: () => void };

export function WorkspaceList({ currentWorkspaceId, onOpened }: Props): ReactElement {
  const { t } = useTranslation();
  const query = useWorkspaces();
  const switchWorkspace = useAuth((state) => state.switchWorkspace);
  const signOut = useAuth((state) => state.signOut);
  const switching = useMutation({ mutationFn: switchWorkspace, onSuccess: onOpened });
  const [signInTarget, setSignInTarget] = useState<WorkspaceMembership | null>(null);

  function openWorkspace(workspace: WorkspaceMembership): void {
    if (workspace.requiresSignIn) setSignInTarget(workspace);
    else if (!switching.isPending) switching.mutate(workspace.id);
  }

  if (!query.data) return <QueryPlaceholder query={query} />;
  return (
    <Column gap="sm">
      <SubmitError error={switching.error} />
      {query.data.map((workspace) => (
        <WorkspaceCard
          key={workspace.id}
          workspace={workspace}
          isCurrent={workspace.id === currentWorkspaceId}
          isOpening={switching.isPending && switching.variables === workspace.id}
          onPress={() => openWorkspace(workspace)}
        />
      ))}
      {signInTarget && (
        <ConfirmSheet
          variant="primary"
          title={t('account.workspaces.signInTitle', { name: signInTarget.name })}
          message={t('account.workspaces.signInMessage')}
          confirmLabel={t('account.workspaces.signInConfirm')}
          onConfirm={() => void signOut(signInTarget.domain)}
          onClose={() => setSignInTarget(null)}
        />
      )}
    </Column>
  );
}

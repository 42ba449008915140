import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useIdentity } from '@/auth/session-context';
import { AppText } from '@/components/app-text';
import { FeaturedCard } from '@/components/card';
import { Column, Row } from '@/components/layout';
import { PersonAvatar } from '@/features/directory/person-avatar';
import { WorkspaceSwitcher } from '@/features/workspaces/workspace-switcher';
import { joinParts } from '@/utils/text';

export function IdentityCard(): ReactElement {
  const { t } = useTranslation();
  const { user, role } = useIdentity();
  return (
    <FeaturedCard>
      <Row gap="md">
        <PersonAvatar userId={user.id} name={user.name} size={48} />
        <Column fill>
          <AppText variant="title" numberOfLines={2}>
            {user.name}
          </AppText>
          <AppText variant="secondary" tone="neutral">
            {joinParts(t(`directory.roles.${role}`), user.team)}
          </AppText>
        </Column>
        <WorkspaceSwitcher />
      </Row>
    </FeaturedCard>
  );
}

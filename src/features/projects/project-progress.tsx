import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Project, ProjectStatus } from '@/api/schema';
import { AppText } from '@/components/app-text';
import { Row } from '@/components/layout';
import { ProgressBar } from '@/components/progress-bar';
import { StatusChip } from '@/components/status-chip';
import type { Tone } from '@/theme/tokens';
import { joinParts } from '@/utils/text';

const STATUS_TONES: Record<ProjectStatus, Tone> = {
  active: 'info',
  on_hold: 'warning',
  completed: 'primary',
};

export function ProjectStatusChip({ status }: { status: ProjectStatus }): ReactElement {
  const { t } = useTranslation();
  return <StatusChip label={t(`projects.statuses.${status}`)} tone={STATUS_TONES[status]} />;
}

export function ProjectProgress({ project }: { project: Project }): ReactElement {
  const { t } = useTranslation();
  const { taskCount, doneCount, overdueCount, blockedCount } = project;
  return (
    <>
      <ProgressBar fraction={taskCount ? doneCount / taskCount : 0} tone="primary" />
      <Row spread wrap>
        <AppText variant="caption" tone="neutral">
          {taskCount
            ? t('projects.progress', { doneCount, count: taskCount })
            : t('projects.noTasks')}
        </AppText>
        <AppText variant="captionStrong" tone="error">
          {joinParts(
            overdueCount > 0 && t('projects.overdueCount', { count: overdueCount }),
            blockedCount > 0 && t('projects.blockedCount', { count: blockedCount }),
          )}
        </AppText>
      </Row>
    </>
  );
}

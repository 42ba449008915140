import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Sheet } from '@/components/sheet/sheet';
import { PersonPicker } from '@/features/directory/person-picker';

import type { TaskFields } from './task-change';

type Props = {
  title: string;
  subtitle?: string;
  assigneeId: string;
  onSelect: (assignee: Pick<TaskFields, 'assigneeId' | 'assigneeName'>) => void;
  onClose: () => void;
};

export function AssigneeSheet({ assigneeId, onSelect, ...sheetProps }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet {...sheetProps}>
      <PersonPicker
        searchLabel={t('tasks.form.searchPeople')}
        selectedIds={[assigneeId]}
        onSelect={({ id, name }) => {
          sheetProps.onClose();
          if (id !== assigneeId) onSelect({ assigneeId: id, assigneeName: name });
        }}
      />
    </Sheet>
  );
}

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PersonPicker } from '@/features/directory/person-picker';

type Props = { value: string[]; excludedIds: string[]; onChange: (userIds: string[]) => void };

/** Chooses any number of people for a channel. */
export function MemberPicker({ value, excludedIds, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <PersonPicker
      role="checkbox"
      searchLabel={t('chat.create.findPerson')}
      selectedIds={value}
      isEligible={({ id }) => !excludedIds.includes(id)}
      onSelect={({ id }) =>
        onChange(value.includes(id) ? value.filter((other) => other !== id) : [...value, id])
      }
    />
  );
}

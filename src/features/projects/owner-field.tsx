import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Member } from '@/api/schema';
import { useIdentity } from '@/auth/session-context';
import { SelectField } from '@/components/form/select-field';
import { Sheet } from '@/components/sheet/sheet';
import { PersonAvatar } from '@/features/directory/person-avatar';
import { PersonPicker } from '@/features/directory/person-picker';
import { useDirectory } from '@/features/directory/queries';

type Props = {
  label: string;
  value: string;
  /** Shown while the directory lacks `value`: before it loads, or for a deactivated owner. */
  fallbackName: string;
  error?: string;
  isEligible?: (member: Member) => boolean;
  onChange: (userId: string) => void;
};

/** Picks a project's or a routine's owner from the people whom the user manages. */
export function OwnerField({
  label,
  value,
  fallbackName,
  error,
  isEligible,
  onChange,
}: Props): ReactElement {
  const { t } = useTranslation();
  const { user, permissions } = useIdentity();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const name = useDirectory().data?.find((member) => member.id === value)?.name ?? fallbackName;

  function isManaged({ id, team, managerId }: Member): boolean {
    const isInTeam =
      id === user.id || managerId === user.id || (team !== null && team === user.team);
    return isInTeam || permissions.includes('manage_all_records');
  }

  return (
    <>
      <SelectField
        label={label}
        value={name}
        leading={<PersonAvatar userId={value} name={name} size={24} />}
        error={error}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <Sheet title={label} onClose={() => setIsSheetOpen(false)}>
          <PersonPicker
            searchLabel={t('projects.form.searchPeople')}
            selectedIds={[value]}
            isEligible={(member) => isManaged(member) && (isEligible?.(member) ?? true)}
            onSelect={({ id }) => {
              onChange(id);
              setIsSheetOpen(false);
            }}
          />
        </Sheet>
      )}
    </>
  );
}

import Fuse from 'fuse.js';
import { type ReactElement, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Member } from '@/api/schema';
import { useIdentity } from '@/auth/session-context';
import { AppText } from '@/components/app-text';
import { SearchBox } from '@/components/form/text-box';
import { Column } from '@/components/layout';
import { OptionRow } from '@/components/rows';
import { QueryPlaceholder } from '@/components/screen/query-content';
import { describeAbsence, isCurrent } from '@/features/absence/presentation';
import { useAbsences } from '@/features/absence/queries';
import { joinParts } from '@/utils/text';
import { useNow } from '@/utils/use-now';

import { PersonAvatar } from './person-avatar';
import { useDirectory } from './queries';

const MAXIMUM_ROW_COUNT = 30;
const SEARCH_OPTIONS = { keys: ['name', 'title', 'team'], threshold: 0.3, ignoreDiacritics: true };

type Props = {
  searchLabel: string;
  selectedIds: string[];
  role?: 'radio' | 'checkbox';
  isEligible?: (member: Member) => boolean;
  onSelect: (member: Member) => void;
};

/** A searchable list of people for a sheet, with the user's manager first. */
export function PersonPicker({
  searchLabel,
  selectedIds,
  role,
  isEligible,
  onSelect,
}: Props): ReactElement {
  const { t } = useTranslation();
  const { managerId } = useIdentity().user;
  const directory = useDirectory();
  const absences = useAbsences().data;
  const now = useNow();
  const [searchText, setSearchText] = useState('');
  const searchIndex = useMemo(
    () => new Fuse(directory.data ?? [], SEARCH_OPTIONS),
    [directory.data],
  );
  if (!directory.data) return <QueryPlaceholder query={directory} />;

  const matches = searchText.trim()
    ? searchIndex.search(searchText.trim()).map((result) => result.item)
    : [...directory.data].sort((a, b) => Number(b.id === managerId) - Number(a.id === managerId));
  const members = isEligible ? matches.filter(isEligible) : matches;

  function describeMember({ id, title, role }: Member): string {
    const absence = absences?.find((entry) => entry.userId === id && isCurrent(entry, now));
    return joinParts(
      id === managerId && t('directory.yourManager'),
      absence ? describeAbsence(absence, now) : (title ?? t(`directory.roles.${role}`)),
    );
  }

  return (
    <>
      <SearchBox label={searchLabel} value={searchText} onChangeText={setSearchText} />
      <Column gap="xs">
        {members.slice(0, MAXIMUM_ROW_COUNT).map((member) => (
          <OptionRow
            key={member.id}
            role={role}
            label={member.name}
            description={describeMember(member)}
            leading={<PersonAvatar userId={member.id} name={member.name} />}
            isSelected={selectedIds.includes(member.id)}
            onPress={() => onSelect(member)}
          />
        ))}
      </Column>
      {members.length === 0 && (
        <AppText tone="neutral">
          {t(searchText ? 'directory.noMatch' : 'directory.nobodyAvailable')}
        </AppText>
      )}
      {members.length > MAXIMUM_ROW_COUNT && (
        <AppText tone="neutral">{t('directory.typeToFindMore')}</AppText>
      )}
    </>
  );
}

import Fuse from 'fuse.js';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { SelectableProject } from '@/api/schema';
import { AppText } from '@/components/app-text';
import { SelectField } from '@/components/form/select-field';
import { SearchBox } from '@/components/form/text-box';
import { Icon } from '@/components/icon';
import { Column } from '@/components/layout';
import { OptionRow } from '@/components/rows';
import { QueryPlaceholder } from '@/components/screen/query-content';
import { Sheet } from '@/components/sheet/sheet';

import { useSelectableProjects } from './queries';

const MAXIMUM_ROW_COUNT = 20;
const SEARCH_OPTIONS = { keys: ['name'], threshold: 0.3, ignoreDiacritics: true };

type Selection = { value: string | null; onChange: (projectId: string | null) => void };

/** Picks one of the projects that the user may read or has a task in, or none. */
export function ProjectField({
  value,
  onChange,
  error,
}: Selection & { error?: string }): ReactElement {
  const { t } = useTranslation();
  const query = useSelectableProjects();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const name = query.data?.find((project) => project.id === value)?.name;

  function selectProject(projectId: string | null): void {
    setIsSheetOpen(false);
    onChange(projectId);
  }

  return (
    <>
      <SelectField
        label={t('projects.field.label')}
        value={value ? (name ?? t('projects.field.current')) : undefined}
        placeholder={t('projects.field.none')}
        leading={<Icon name="layers-outline" size={18} color="onSurfaceVariant" />}
        error={error}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <Sheet title={t('projects.field.label')} onClose={() => setIsSheetOpen(false)}>
          {query.data ? (
            <ProjectOptions projects={query.data} value={value} onChange={selectProject} />
          ) : (
            <QueryPlaceholder query={query} />
          )}
        </Sheet>
      )}
    </>
  );
}

function ProjectOptions({
  projects,
  value,
  onChange,
}: Selection & { projects: SelectableProject[] }): ReactElement {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const matches = searchText.trim()
    ? new Fuse(projects, SEARCH_OPTIONS).search(searchText.trim()).map((result) => result.item)
    : projects;
  return (
    <>
      {projects.length > MAXIMUM_ROW_COUNT && (
        <SearchBox
          label={t('projects.field.search')}
          value={searchText}
          onChangeText={setSearchText}
        />
      )}
      <Column gap="xs">
        <OptionRow
          label={t('projects.field.none')}
          isSelected={!value}
          onPress={() => onChange(null)}
        />
        {matches.slice(0, MAXIMUM_ROW_COUNT).map(({ id, name, status }) => (
          <OptionRow
            key={id}
            label={name}
            description={status === 'active' ? undefined : t(`projects.statuses.${status}`)}
            isSelected={id === value}
            onPress={() => onChange(id)}
          />
        ))}
      </Column>
      {projects.length === 0 && <AppText tone="neutral">{t('projects.field.empty')}</AppText>}
    </>
  );
}

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { InboxCounts } from '@/api/schema';
import { FigureTile } from '@/components/figure-tile';
import { FilterChips } from '@/components/filter-chips';
import { Row } from '@/components/layout';
import { AlertOffer } from '@/features/alerts/alert-permission-card';

import type { InboxFilter } from './queries';

const TILES = [
  { filter: 'to_decide', countName: 'toDecideCount', tone: 'primary' },
  { filter: 'sla', countName: 'slaCount', tone: 'warning' },
  { filter: 'blocked', countName: 'blockedCount', tone: 'error' },
] as const;

type Props = {
  counts: InboxCounts | undefined;
  filter: InboxFilter;
  onFilterChange: (filter: InboxFilter) => void;
};

export function InboxToolbar({ counts, filter, onFilterChange }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <AlertOffer />
      {counts && counts.totalCount > 0 && (
        <Row>
          {TILES.map((tile) => (
            <FigureTile
              key={tile.filter}
              value={counts[tile.countName]}
              label={t(`inbox.filters.${tile.filter}`)}
              tone={tile.tone}
              isSelected={filter === tile.filter}
              onPress={() => onFilterChange(filter === tile.filter ? 'all' : tile.filter)}
            />
          ))}
        </Row>
      )}
      <FilterChips<InboxFilter>
        options={[
          { value: 'all', label: t('inbox.filters.all') },
          { value: 'unread', label: t('inbox.filters.unread') },
          { value: 'snoozed', label: t('inbox.filters.snoozed'), count: counts?.snoozedCount },
        ]}
        selectedValue={filter}
        onSelect={onFilterChange}
      />
    </>
  );
}

import type { InboxCounts, InboxItem } from '@/api/schema';

export type InboxEntry = InboxItem | { id: 'urgent' | 'other'; isHeader: true; count?: number };

/** Adds section headers when there are urgent items. `counts` covers the pages not yet loaded. */
export function buildInboxEntries(
  items: InboxItem[],
  counts: InboxCounts | undefined,
): InboxEntry[] {
  const urgentItems = items.filter((item) => item.isUrgent);
  const otherItems = items.filter((item) => !item.isUrgent);
  if (urgentItems.length === 0) return items;
  const urgentSection: InboxEntry[] = [
    { id: 'urgent', isHeader: true, count: counts?.urgentCount },
    ...urgentItems,
  ];
  if (otherItems.length === 0) return urgentSection;
  return [
    ...urgentSection,
    { id: 'other', isHeader: true, count: counts && counts.totalCount - counts.urgentCount },
    ...otherItems,
  ];
}

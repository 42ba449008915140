/** Turns audit entries, whose actions and fields are open-ended, into the user's words. */
import { t } from 'i18next';

import type { AuditEntry, Member, Money } from '@/api/schema';
import type { Change } from '@/components/change-row';
import type { Tone } from '@/theme/tokens';
import { formatDayAndTime } from '@/utils/dates';
import { formatMoney } from '@/utils/money';

const UUID_PATTERN = /^[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}$/;
const TIMESTAMP_PATTERN = /^\d{4}-\d\d-\d\dT[\d:.]+Z$/;
const ENUM_FIELDS = [
  'status',
  'priority',
  'role',
  'method',
  'objectType',
  'transferCause',
  'grantedPermissions',
  'mutedCategories',
];

const ACTION_TONES: Record<string, Tone> = {
  approved: 'primary',
  resolved: 'primary',
  created: 'info',
  changes_requested: 'warning',
  sla_risk_alerted: 'warning',
  rejected: 'error',
  escalated: 'error',
  deleted: 'error',
  deactivated: 'error',
  locked: 'error',
  sla_breach_alerted: 'error',
};

type Context = { members: Member[]; now: number };

export function getEntryTone({ action }: AuditEntry): Tone {
  return ACTION_TONES[action] ?? 'neutral';
}

/** "escalatedToId" becomes "Escalated to", and "in_progress" becomes "In progress". */
function convertToWords(identifier: string): string {
  const words = identifier
    .replace(/Ids?$/, '')
    .replace(/([A-Z])/g, ' $1')
    .replaceAll('_', ' ')
    .toLowerCase();
  return words.charAt(0).toUpperCase() + words.slice(1);
}

export function describeEntry({ action, actorName, objectType, objectLabel }: AuditEntry): string {
  const object = objectLabel
    ? t(`audit.objects.${objectType}`, '{{label}}', { label: objectLabel })
    : t('audit.objects.unnamed', { type: t(`audit.types.${objectType}`).toLowerCase() });
  const values = { actor: actorName ?? t('common.appName'), object, context: objectType };
  return t(`audit.sentences.${action}`, `{{actor}}: ${convertToWords(action)}`, values);
}

function formatValue(field: string, value: unknown, context: Context): string {
  if (value === null || value === '') return t('audit.values.none');
  if (typeof value === 'boolean') return t(value ? 'audit.values.yes' : 'audit.values.no');
  if (Array.isArray(value))
    return (
      value.map((item) => formatValue(field, item, context)).join(', ') || t('audit.values.none')
    );
  if (typeof value === 'object') {
    if (field === 'amount') return formatMoney(value as Money);
    return Object.entries(value)
      .map(([key, item]) => `${convertToWords(key)}: ${formatValue(key, item, context)}`)
      .join('\n');
  }
  const text = String(value);
  if (UUID_PATTERN.test(text))
    return (
      context.members.find((member) => member.id === text)?.name ?? t('audit.values.otherRecord')
    );
  if (TIMESTAMP_PATTERN.test(text)) return formatDayAndTime(text, context.now);
  return ENUM_FIELDS.includes(field) ? convertToWords(text) : text;
}

export function listChanges({ changes }: AuditEntry, context: Context): Change[] {
  return Object.entries(changes).map(([field, { before, after }]) => ({
    label: t(`audit.fields.${field}`, convertToWords(field)),
    before: before === null ? undefined : formatValue(field, before, context),
    after: formatValue(field, after, context),
  }));
}

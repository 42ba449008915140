import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { RequestDetail } from '@/api/schema';
import { AppText } from '@/components/app-text';
import { RowGroup } from '@/components/card';
import { Column } from '@/components/layout';
import { FactRow } from '@/components/rows';
import { useDisplayName } from '@/features/directory/use-display-name';
import { spacing } from '@/theme/tokens';

import { formatFieldValue } from '../field-values';

/** The people, and the answers under the labels that they had at submission. */
export function RequestFacts({ request }: { request: RequestDetail }): ReactElement {
  const { t } = useTranslation();
  const getDisplayName = useDisplayName();
  const { assigneeId, assigneeName, fieldSchema, fields } = request;
  const team = request.assignedTeam ?? t('requests.admins');
  const unassignedText = request.closedAt ? team : t('requests.teamNotTaken', { team });
  return (
    <RowGroup>
      <FactRow
        label={t('requests.requestedBy')}
        value={getDisplayName(request.requesterId, request.requesterName)}
      />
      <FactRow
        label={t('requests.handledBy')}
        value={assigneeName ? getDisplayName(assigneeId, assigneeName) : unassignedText}
      />
      {fieldSchema
        .filter((field) => Object.hasOwn(fields, field.key))
        .map((field) => {
          const AnswerRow = field.type === 'long_text' ? ParagraphRow : FactRow;
          const value = formatFieldValue(field, fields[field.key]);
          return <AnswerRow key={field.key} label={field.label} value={value} />;
        })}
    </RowGroup>
  );
}

function ParagraphRow({ label, value }: { label: string; value: string }): ReactElement {
  return (
    <Column gap="xs" style={styles.paragraph}>
      <AppText variant="secondary" tone="neutral">
        {label}
      </AppText>
      <AppText selectable>{value}</AppText>
    </Column>
  );
}

const styles = StyleSheet.create({
  paragraph: { paddingVertical: spacing.md },
});

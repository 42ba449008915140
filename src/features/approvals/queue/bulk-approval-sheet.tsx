import { t } from 'i18next';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { ApiError } from '@/api/api-error';
import { getErrorMessage } from '@/api/error-message';
import type { Approval, BulkApprovalResult } from '@/api/schema';
import { AppText } from '@/components/app-text';
import { Button } from '@/components/button';
import { FeaturedCard, RowGroup } from '@/components/card';
import { SubmitError } from '@/components/form/submit-error';
import { IconCircle } from '@/components/icon';
import { Column, Row } from '@/components/layout';
import { Sheet } from '@/components/sheet/sheet';
import { spacing } from '@/theme/tokens';
import { playLightHaptic } from '@/utils/haptics';
import { formatMoney } from '@/utils/money';
import { joinParts } from '@/utils/text';

import { useApproveInBulk } from '../mutations';
import { formatApprovalNumber } from '../presentation';
import { sumAmounts } from './totals';

type Props = { approvals: Approval[]; onCancel: () => void; onDone: () => void };

/** Confirms the approvals with their totals, then shows the result of each. */
export function BulkApprovalSheet({ approvals, onCancel, onDone }: Props): ReactElement {
  const mutation = useApproveInBulk(approvals);
  const count = approvals.length;
  const results = mutation.data?.results;
  const rows = (
    <RowGroup>
      {approvals.map((approval, index) => (
        <BulkApprovalRow key={approval.id} approval={approval} result={results?.[index]} />
      ))}
    </RowGroup>
  );

  if (results) {
    const approvedCount = results.filter((result) => result.approval).length;
    return (
      <Sheet
        title={t('approvals.bulk.resultTitle', { count: approvedCount, total: count })}
        footer={<Button label={t('common.done')} onPress={onDone} />}
        onClose={onDone}
      >
        {rows}
      </Sheet>
    );
  }
  const footer = (
    <>
      <Totals approvals={approvals} />
      <SubmitError error={mutation.error} />
      <Button
        label={t('approvals.bulk.confirm', { count })}
        isLoading={mutation.isPending}
        onPress={() => mutation.mutate(undefined, { onSuccess: playLightHaptic })}
      />
    </>
  );
  return (
    <Sheet title={t('approvals.bulk.title', { count })} footer={footer} onClose={onCancel}>
      {rows}
    </Sheet>
  );
}

function Totals({ approvals }: { approvals: Approval[] }): ReactElement | null {
  const totals = sumAmounts(approvals);
  if (totals.length === 0) return null;
  return (
    <FeaturedCard>
      {totals.map((total) => (
        <Row key={total.currency} accessible spread wrap>
          <AppText variant="label" tone="neutral">
            {totals.length > 1
              ? t('approvals.bulk.totalIn', { currency: total.currency })
              : t('approvals.bulk.total')}
          </AppText>
          <AppText variant="headline">{formatMoney(total)}</AppText>
        </Row>
      ))}
    </FeaturedCard>
  );
}

function describeResult({ approval, error }: BulkApprovalResult): string {
  if (!approval) return getErrorMessage(new ApiError(undefined, error ?? undefined));
  return approval.decidedAt
    ? t('approvals.bulk.approved')
    : t('approvals.bulk.passedOn', { name: approval.ownerName });
}

function BulkApprovalRow({
  approval,
  result,
}: {
  approval: Approval;
  result?: BulkApprovalResult;
}): ReactElement {
  const resultTone = result?.error ? 'error' : 'primary';
  const origin = joinParts(
    formatApprovalNumber(approval),
    t('approvals.from', { name: approval.requesterName }),
  );
  return (
    <Row accessible gap="md" style={styles.row}>
      {result && (
        <IconCircle name={result.error ? 'close' : 'checkmark'} tone={resultTone} size={28} />
      )}
      <Column fill>
        <AppText variant="rowTitle">{approval.subject}</AppText>
        <AppText variant="secondary" tone={result ? resultTone : 'neutral'}>
          {result ? describeResult(result) : origin}
        </AppText>
      </Column>
      {approval.amount && <AppText variant="figure">{formatMoney(approval.amount)}</AppText>}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.md },
});

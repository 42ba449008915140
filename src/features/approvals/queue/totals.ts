import type { Approval, Money } from '@/api/schema';

/** One total per currency, in order of first appearance. */
export function sumAmounts(approvals: Pick<Approval, 'amount'>[]): Money[] {
  const totals = new Map<string, number>();
  for (const { currency, minorUnits } of approvals.flatMap(({ amount }) => amount ?? [])) {
    totals.set(currency, (totals.get(currency) ?? 0) + minorUnits);
  }
  return Array.from(totals, ([currency, minorUnits]) => ({ currency, minorUnits }));
}

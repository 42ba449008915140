/** The line between the queue chips and the list. */
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useHasPermission } from '@/auth/session-context';
import { AppText } from '@/components/app-text';
import { Button } from '@/components/button';
import { Row } from '@/components/layout';
import { Touchable } from '@/components/touchable';
import { useColors } from '@/theme/theme';
import { MINIMUM_TOUCH_SIZE, spacing } from '@/theme/tokens';

import { APPROVAL_SCOPES, type ApprovalQueue, type ApprovalScope } from '../queries';
import { MAXIMUM_SELECTION_SIZE, type Selection } from './use-selection';

type ScopeProps = { scope: ApprovalScope; onScopeChange: (scope: ApprovalScope) => void };

type QueueBarProps = ScopeProps & {
  queue: ApprovalQueue;
  /** Shows "Select". */
  onSelect?: () => void;
};

export function QueueBar({ queue, onSelect, ...scopeProps }: QueueBarProps): ReactElement {
  const { t } = useTranslation();
  const canReadTeam = useHasPermission('read_team_records');
  return (
    <Row spread style={styles.bar}>
      {canReadTeam ? (
        <ScopeTabs {...scopeProps} />
      ) : (
        <AppText variant="secondary" tone="neutral" style={styles.text}>
          {t(`approvals.sortOrder.${queue}`)}
        </AppText>
      )}
      {onSelect && <BarButton label={t('approvals.bulk.select')} onPress={onSelect} />}
    </Row>
  );
}

export function SelectionBar({ selection }: { selection: Selection }): ReactElement {
  const { t } = useTranslation();
  const { selectedApprovals, selectableCount } = selection;
  const selectAllLabel =
    selectableCount === MAXIMUM_SELECTION_SIZE
      ? t('approvals.bulk.selectFirst', { count: selectableCount })
      : t('approvals.bulk.selectAll');
  return (
    <Row style={styles.bar}>
      <AppText variant="label" aria-live="polite" style={styles.text}>
        {t('approvals.bulk.selectedCount', { count: selectedApprovals.length })}
      </AppText>
      {selectedApprovals.length < selectableCount && (
        <BarButton label={selectAllLabel} onPress={selection.selectAll} />
      )}
      <BarButton label={t('common.cancel')} onPress={selection.stopSelecting} />
    </Row>
  );
}

function BarButton(props: { label: string; onPress: () => void }): ReactElement {
  return <Button {...props} variant="text" isCompact style={styles.button} />;
}

function ScopeTabs({ scope, onScopeChange }: ScopeProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  return (
    <Row role="tablist">
      {APPROVAL_SCOPES.map((value) => (
        <Touchable
          key={value}
          role="tab"
          aria-selected={value === scope}
          onPress={() => onScopeChange(value)}
          style={styles.tab}
        >
          <AppText
            variant="rowTitle"
            tone={value === scope ? undefined : 'neutral'}
            style={[styles.tabLabel, value === scope && { borderBottomColor: colors.primary }]}
          >
            {t(`approvals.scopes.${value}`)}
          </AppText>
        </Touchable>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: { minHeight: MINIMUM_TOUCH_SIZE },
  text: { flex: 1, paddingLeft: spacing.xs },
  button: { paddingHorizontal: spacing.xs },
  tab: { justifyContent: 'center', paddingHorizontal: spacing.xs },
  tabLabel: { paddingVertical: spacing.xs, borderBottomWidth: 2, borderBottomColor: 'transparent' },
});

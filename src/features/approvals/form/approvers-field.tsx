import { type ReactElement, useState } from 'react';
import { type Control, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';

import { useSession } from '@/auth/session-context';
import { AppText } from '@/components/app-text';
import { Button, IconButton } from '@/components/button';
import { Card } from '@/components/card';
import { Field } from '@/components/form/field';
import { Sheet } from '@/components/sheet/sheet';
import { PersonAvatar } from '@/features/directory/person-avatar';
import { PersonPicker } from '@/features/directory/person-picker';
import { useDirectory } from '@/features/directory/queries';
import { spacing } from '@/theme/tokens';

import type { ApprovalFormValues } from './approval-form-values';

const MAXIMUM_APPROVER_COUNT = 5;

export function ApproversField({
  control,
}: {
  control: Control<ApprovalFormValues>;
}): ReactElement {
  const { t } = useTranslation();
  const { userId } = useSession();
  const directory = useDirectory().data;
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const { field, fieldState } = useController({
    control,
    name: 'approverIds',
    rules: { required: t('approvals.form.approversRequired') },
  });
  // An approver of an earlier version may have left the workspace since.
  const approvers = field.value.map((id) => ({
    id,
    name: directory?.find((member) => member.id === id)?.name ?? '…',
  }));

  function openPicker(): void {
    Keyboard.dismiss();
    setIsPickerOpen(true);
  }

  return (
    <Field label={t('approvals.form.approvers')} error={fieldState.error?.message}>
      {approvers.map(({ id, name }, index) => (
        <Card key={id} style={styles.approver}>
          <AppText variant="figure" tone="neutral">
            {index + 1}
          </AppText>
          <PersonAvatar userId={id} name={name} size={32} />
          <AppText variant="rowTitle" numberOfLines={1} style={styles.name}>
            {name}
          </AppText>
          <IconButton
            variant="plain"
            icon="close"
            label={t('common.remove', { name })}
            onPress={() => field.onChange(field.value.filter((other) => other !== id))}
          />
        </Card>
      ))}
      {approvers.length < MAXIMUM_APPROVER_COUNT && (
        <Button
          variant="secondary"
          icon="add"
          label={t('approvals.form.addApprover')}
          onPress={openPicker}
        />
      )}
      {isPickerOpen && (
        <Sheet title={t('approvals.form.addApprover')} onClose={() => setIsPickerOpen(false)}>
          <PersonPicker
            searchLabel={t('approvals.findApprover')}
            selectedIds={[]}
            isEligible={(member) =>
              member.canDecideApprovals && member.id !== userId && !field.value.includes(member.id)
            }
            onSelect={(member) => {
              field.onChange([...field.value, member.id]);
              setIsPickerOpen(false);
            }}
          />
        </Sheet>
      )}
    </Field>
  );
}

const styles = StyleSheet.create({
  approver: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.xs,
    paddingRight: spacing.xs,
  },
  name: { flex: 1 },
});

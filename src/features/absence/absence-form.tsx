import dayjs from 'dayjs';
import { type ReactElement, useState } from 'react';
import { type Control, useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Absence } from '@/api/schema';
import { useSession } from '@/auth/session-context';
import { AppText } from '@/components/app-text';
import { Button } from '@/components/button';
import { Field } from '@/components/form/field';
import { FormContent } from '@/components/form/form-content';
import { FormSection } from '@/components/form/form-section';
import { SelectField } from '@/components/form/select-field';
import { applyFieldErrors } from '@/components/form/validation';
import { Row } from '@/components/layout';
import { Notice } from '@/components/notice';
import { Sheet } from '@/components/sheet/sheet';
import { showToast } from '@/components/toast';
import { PersonAvatar } from '@/features/directory/person-avatar';
import { PersonPicker } from '@/features/directory/person-picker';
import { useDirectory } from '@/features/directory/queries';
import { useServices } from '@/services/services';
import { navigateBack } from '@/utils/navigation';
import { useNow } from '@/utils/use-now';

import { describeAbsence, getLastDay, isCurrent } from './presentation';
import { useSaveAbsence } from './queries';

/** Each date is any instant on its day. */
type Values = { firstDay: Date; lastDay: Date; delegateId: string };

export function AbsenceForm({ absence }: { absence?: Absence }): ReactElement {
  const { t } = useTranslation();
  const now = useNow();
  const mutation = useSaveAbsence();
  const form = useForm<Values>({
    defaultValues: {
      firstDay: dayjs(absence?.startsAt ?? now).toDate(),
      lastDay: (absence ? getLastDay(absence) : dayjs(now)).toDate(),
      delegateId: absence?.delegateId ?? '',
    },
  });
  const { control, formState } = form;
  const isSubmitting = mutation.isPending || mutation.isSuccess;

  function closeForm(message: string): void {
    showToast({ message });
    navigateBack();
  }

  const submitForm = form.handleSubmit(({ firstDay, lastDay, delegateId }) =>
    mutation.mutate(
      {
        delegateId,
        startsAt: dayjs(firstDay).startOf('day').toISOString(),
        endsAt: dayjs(lastDay).add(1, 'day').startOf('day').toISOString(),
      },
      {
        onSuccess: () => closeForm(t('absence.saved')),
        onError: (error) => applyFieldErrors(form, error),
      },
    ),
  );

  return (
    <FormContent
      submitLabel={t('common.save')}
      isDirty={formState.isDirty}
      isSubmitting={isSubmitting}
      error={mutation.error}
      onSubmit={submitForm}
    >
      {absence && (
        <Notice icon="airplane-outline" tone="warning" message={describeAbsence(absence, now)} />
      )}
      <FormSection number={1} title={t('absence.whenSection')}>
        <Row wrap style={styles.days}>
          <DayField control={control} name="firstDay" />
          <DayField control={control} name="lastDay" />
        </Row>
      </FormSection>
      <FormSection number={2} title={t('absence.whoSection')}>
        <DelegateField control={control} />
        <AppText variant="secondary" tone="neutral">
          {t('absence.explanation')}
        </AppText>
      </FormSection>
      {absence && (
        <Button
          variant="secondary"
          label={t(isCurrent(absence, now) ? 'absence.end' : 'absence.cancel')}
          disabled={isSubmitting}
          onPress={() => mutation.mutate(null, { onSuccess: () => closeForm(t('absence.ended')) })}
        />
      )}
    </FormContent>
  );
}

type FieldProps = { control: Control<Values> };

function DayField({ control, name }: FieldProps & { name: 'firstDay' | 'lastDay' }): ReactElement {
  const { t } = useTranslation();
  const { DateTimeInput } = useServices();
  const validate = (day: Date, { firstDay }: Values): string | true =>
    !dayjs(day).isBefore(firstDay, 'day') || t('absence.lastDayTooEarly');
  const { field, fieldState } = useController({ control, name, rules: { validate } });
  const label = t(`absence.${name}`);
  return (
    <Field label={label} error={fieldState.error?.message}>
      <Row>
        <DateTimeInput mode="date" label={label} value={field.value} onChange={field.onChange} />
      </Row>
    </Field>
  );
}

function DelegateField({ control }: FieldProps): ReactElement {
  const { t } = useTranslation();
  const { userId } = useSession();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const { field, fieldState } = useController({
    control,
    name: 'delegateId',
    rules: { required: t('absence.delegateRequired') },
  });
  const delegate = useDirectory().data?.find((member) => member.id === field.value);
  return (
    <>
      <SelectField
        label={t('absence.delegate')}
        value={delegate?.name}
        placeholder={t('absence.chooseDelegate')}
        leading={delegate && <PersonAvatar userId={delegate.id} name={delegate.name} size={28} />}
        error={fieldState.error?.message}
        onPress={() => setIsPickerOpen(true)}
      />
      {isPickerOpen && (
        <Sheet title={t('absence.whoSection')} onClose={() => setIsPickerOpen(false)}>
          <PersonPicker
            searchLabel={t('approvals.findApprover')}
            selectedIds={[field.value]}
            isEligible={(member) => member.canDecideApprovals && member.id !== userId}
            onSelect={(member) => {
              field.onChange(member.id);
              setIsPickerOpen(false);
            }}
          />
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  days: { alignItems: 'flex-start' },
});

import { useMutation, type UseMutationResult, useQueryClient } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useState } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { hasErrorCode } from '@/api/api-error';
import { useClientId } from '@/api/use-client-id';
import { applyFieldErrors } from '@/components/form/validation';
import { showToast } from '@/components/toast';
import { navigateBack } from '@/utils/navigation';

type VersionedRecord = { id: string; version: number };

type Options<Detail, Values extends FieldValues> = {
  type: 'project' | 'routine';
  /** Absent in the form for a new record. */
  record?: Detail;
  form: UseFormReturn<Values>;
  buildValues: (record: Detail) => Values;
  send: (values: Values, keys: { clientId: string; version?: number }) => Promise<Detail>;
};

/**
 * Saves a project's or a routine's form, then shows the record. After a conflict the form takes
 * the newer copy's values in the fields that the user left alone, ready to be saved again.
 */
export function useSaveRecord<Detail extends VersionedRecord, Values extends FieldValues>({
  type,
  record,
  form,
  buildValues,
  send,
}: Options<Detail, Values>): UseMutationResult<Detail, Error, Values> {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  const clientId = useClientId();
  const [version, setVersion] = useState(record?.version);

  return useMutation({
    mutationFn: (values) => send(values, { clientId, version }),
    onSuccess: (saved) => {
      queryClient.setQueryData([type, 'detail', saved.id], saved);
      void queryClient.invalidateQueries({ queryKey: [type] });
      showToast({ message: t(`${type}s.form.saved`) });
      if (record) navigateBack();
      else router.replace(`/${type}s/${saved.id}`);
    },
    onError: (error) => {
      applyFieldErrors(form, error);
      if (!hasErrorCode(error, 'version_conflict')) return;
      const currentRecord = error.body?.currentRecord as Detail;
      setVersion(currentRecord.version);
      form.reset(buildValues(currentRecord), { keepDirtyValues: true });
    },
  });
}

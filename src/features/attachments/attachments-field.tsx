import {
  type ReactElement,
  type ReactNode,
  useEffect,
  useEffectEvent,
  useRef,
  useState,
} from 'react';
import {
  type Control,
  type FieldPathByValue,
  type FieldValues,
  useController,
} from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';

import { getErrorMessage } from '@/api/error-message';
import type { Attachment } from '@/api/schema';
import { AppText } from '@/components/app-text';
import { Button, IconButton } from '@/components/button';
import { Card } from '@/components/card';
import { Field } from '@/components/form/field';
import { spacing } from '@/theme/tokens';

import { AttachmentPickerSheet } from './attachment-picker-sheet';
import { FileSummary } from './file-summary';
import type { LocalFile } from './local-file';
import { TransferProgress } from './transfer-progress';
import { useUploads } from './use-uploads';

const MAXIMUM_ATTACHMENTS_PER_RECORD = 10;

type Props<Values extends FieldValues> = {
  control: Control<Values>;
  name: FieldPathByValue<Values, Attachment[]>;
  label?: string;
  maximumCount?: number;
  isRequired?: boolean;
};

/** A form field whose value is its uploaded files. It is invalid while an upload is unfinished. */
export function AttachmentsField<Values extends FieldValues>({
  control,
  name,
  label,
  maximumCount = MAXIMUM_ATTACHMENTS_PER_RECORD,
  isRequired,
}: Props<Values>): ReactElement {
  const { t } = useTranslation();
  const [isPicking, setIsPicking] = useState(false);
  const { field, fieldState } = useController({ control, name, rules: { validate } });
  const attachments: Attachment[] = field.value;
  // An upload ends long after the render that started it, and two can end before the next render.
  const latestAttachments = useRef(attachments);
  useEffect(() => {
    latestAttachments.current = attachments;
  }, [attachments]);
  const { uploads, startUpload, removeUpload } = useUploads((attachment) => {
    latestAttachments.current = [...latestAttachments.current, attachment];
    field.onChange(latestAttachments.current);
  });

  function validate(value: Attachment[]): string | true {
    if (uploads.some((upload) => upload.error)) return t('attachments.errors.uploadFailed');
    if (uploads.length > 0) return t('attachments.errors.stillUploading');
    return isRequired && value.length === 0 ? t('attachments.errors.required') : true;
  }

  // The form validates again only on a change of the value, which `uploads` is not part of.
  const refreshError = useEffectEvent(() => fieldState.invalid && field.onChange(attachments));
  useEffect(() => void refreshError(), [uploads.length]);

  return (
    <Field
      label={label ?? t('attachments.label')}
      isOptional={!isRequired}
      error={fieldState.error?.message}
    >
      {attachments.map((attachment) => (
        <FileRow
          key={attachment.id}
          file={attachment}
          onRemove={() => field.onChange(attachments.filter(({ id }) => id !== attachment.id))}
        />
      ))}
      {uploads.map(({ file, progress, error }) => (
        <FileRow
          key={file.id}
          file={file}
          status={
            error ? (
              <AppText role="alert" variant="secondary" tone="error">
                {getErrorMessage(error)}
              </AppText>
            ) : (
              <TransferProgress direction="uploading" fraction={progress} />
            )
          }
          onRetry={error ? () => startUpload(file) : undefined}
          onRemove={() => removeUpload(file)}
        />
      ))}
      {attachments.length + uploads.length < maximumCount && (
        <Button
          variant="secondary"
          icon="attach"
          label={t('attachments.add')}
          onPress={() => {
            Keyboard.dismiss();
            setIsPicking(true);
          }}
        />
      )}
      {isPicking && (
        <AttachmentPickerSheet onPick={startUpload} onClose={() => setIsPicking(false)} />
      )}
    </Field>
  );
}

type FileRowProps = {
  file: Attachment | LocalFile;
  status?: ReactNode;
  onRetry?: () => void;
  onRemove: () => void;
};

function FileRow({ file, status, onRetry, onRemove }: FileRowProps): ReactElement {
  const { t } = useTranslation();
  const name = file.fileName;
  return (
    <Card style={styles.row}>
      <FileSummary file={file} status={status} />
      {onRetry && (
        <IconButton
          icon="refresh"
          label={t('attachments.retryUpload', { name })}
          onPress={onRetry}
        />
      )}
      <IconButton
        variant="plain"
        icon="close"
        label={t('common.remove', { name })}
        onPress={onRemove}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, paddingRight: spacing.xs },
});

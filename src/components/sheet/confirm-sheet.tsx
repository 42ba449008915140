import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../app-text';
import { Button, type ButtonVariant } from '../button';
import { SubmitError } from '../form/submit-error';
import { Sheet } from './sheet';

type Props = {
  title: string;
  subtitle?: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  variant?: ButtonVariant;
  isLoading?: boolean;
  error?: unknown;
  onConfirm: () => void;
  onClose: () => void;
};

export function ConfirmSheet({
  message,
  confirmLabel,
  cancelLabel,
  variant = 'destructive',
  isLoading,
  error,
  onConfirm,
  ...sheetProps
}: Props): ReactElement {
  const { t } = useTranslation();
  const footer = (
    <>
      <SubmitError error={error} />
      <Button variant={variant} label={confirmLabel} isLoading={isLoading} onPress={onConfirm} />
      <Button
        variant="secondary"
        label={cancelLabel ?? t('common.cancel')}
        onPress={sheetProps.onClose}
      />
    </>
  );
  return (
    <Sheet {...sheetProps} footer={footer}>
      <AppText tone="neutral">{message}</AppText>
    </Sheet>
  );
}

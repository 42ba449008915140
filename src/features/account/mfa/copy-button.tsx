import * as Clipboard from 'expo-clipboard';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/button';
import { showErrorToast, showToast } from '@/components/toast';

export function CopyButton({ label, text }: { label: string; text: string }): ReactElement {
  const { t } = useTranslation();
  const copyText = (): Promise<void> =>
    Clipboard.setStringAsync(text).then(
      () => showToast({ message: t('account.mfa.copied') }),
      showErrorToast,
    );
  return <Button variant="secondary" icon="copy-outline" label={label} onPress={copyText} />;
}

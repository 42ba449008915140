import { useMutation } from '@tanstack/react-query';
import { Image } from 'expo-image';
import * as Linking from 'expo-linking';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { getErrorMessage } from '@/api/error-message';
import type { MfaEnrollment } from '@/api/schema';
import { useSession } from '@/auth/session-context';
import { AppText } from '@/components/app-text';
import { Button } from '@/components/button';
import { CodeInput } from '@/components/form/code-input';
import { FormSection } from '@/components/form/form-section';
import { showToast } from '@/components/toast';
import { cornerRadius, spacing } from '@/theme/tokens';

import { CopyButton } from './copy-button';

const QR_CODE_SIZE = 176;

type Props = { enrollment: MfaEnrollment; onConfirmed: (recoveryCodes: string[]) => void };

export function MfaEnrollmentStep({ enrollment, onConfirmed }: Props): ReactElement {
  const { t } = useTranslation();
  const { api } = useSession();
  const { mutateAsync, error } = useMutation({
    mutationFn: (code: string) => api.post('/account/mfa/confirmation', { body: { code } }),
    onSuccess: ({ recoveryCodes }) => onConfirmed(recoveryCodes),
  });

  function openAuthenticator(): void {
    Linking.openURL(enrollment.uri).catch(() =>
      showToast({ message: t('account.mfa.noAuthenticator'), icon: 'alert', tone: 'warning' }),
    );
  }

  return (
    <KeyboardAwareScrollView
      bottomOffset={2 * spacing.xxl}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    >
      <FormSection number={1} title={t('account.mfa.addStep')}>
        <Button
          icon="open-outline"
          label={t('account.mfa.openAuthenticator')}
          onPress={openAuthenticator}
        />
        <AppText variant="secondary" tone="neutral" style={styles.centered}>
          {t('account.mfa.qrHint')}
        </AppText>
        <Image
          source={{ uri: enrollment.qrCode }}
          cachePolicy="none"
          accessibilityLabel={t('account.mfa.qrCode')}
          style={styles.qrCode}
        />
        <AppText selectable variant="figure" style={[styles.centered, styles.secret]}>
          {enrollment.secret.match(/.{1,4}/g)?.join(' ')}
        </AppText>
        <CopyButton label={t('account.mfa.copyKey')} text={enrollment.secret} />
      </FormSection>
      <FormSection number={2} title={t('account.mfa.codeStep')}>
        <CodeInput
          label={t('signIn.mfa.code')}
          error={error ? getErrorMessage(error) : undefined}
          onComplete={mutateAsync}
        />
      </FormSection>
    </KeyboardAwareScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, padding: spacing.lg, paddingTop: spacing.xs },
  centered: { textAlign: 'center', alignSelf: 'center' },
  secret: { maxWidth: 220 },
  qrCode: {
    width: QR_CODE_SIZE,
    height: QR_CODE_SIZE,
    alignSelf: 'center',
    borderRadius: cornerRadius.input,
  },
});

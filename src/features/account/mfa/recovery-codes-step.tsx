import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/app-text';
import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { ScrollContent } from '@/components/screen/scroll-content';
import { ScreenFooter } from '@/components/screen/stack-screen';
import { spacing } from '@/theme/tokens';

import { CopyButton } from './copy-button';

type Props = { codes: string[]; onDone: () => void };

export function RecoveryCodesStep({ codes, onDone }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <ScrollContent>
        <AppText role="heading" variant="headline">
          {t('account.mfa.recoveryTitle')}
        </AppText>
        <AppText tone="neutral">{t('account.mfa.recoveryHint')}</AppText>
        <Card style={styles.codes}>
          {codes.map((code) => (
            <AppText key={code} selectable variant="figure" style={styles.code}>
              {code}
            </AppText>
          ))}
        </Card>
        <CopyButton label={t('account.mfa.copyCodes')} text={codes.join('\n')} />
      </ScrollContent>
      <ScreenFooter>
        <Button label={t('account.mfa.savedCodes')} onPress={onDone} />
      </ScreenFooter>
    </>
  );
}

const styles = StyleSheet.create({
  codes: { alignItems: 'center', gap: spacing.md, marginVertical: spacing.sm, padding: spacing.lg },
  code: { letterSpacing: 1 },
});

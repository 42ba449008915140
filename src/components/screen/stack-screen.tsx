import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useColors } from '@/theme/theme';
import { spacing } from '@/theme/tokens';
import { navigateBack } from '@/utils/navigation';

import { AppText } from '../app-text';
import { IconButton } from '../button';
import { Column, Row } from '../layout';
import { OfflineBanner } from './offline-banner';
import { Screen } from './screen';

type Props = PropsWithChildren<{
  title: string;
  subtitle?: string;
  actions?: ReactNode;
  /** Stays above the scrolling content. */
  toolbar?: ReactNode;
}>;

/** A screen above the tabs. Its content, and a `ScreenFooter` in it, stay above the keyboard. */
export function StackScreen({ title, subtitle, actions, toolbar, children }: Props): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-insets.bottom}
      style={styles.container}
    >
      <Screen>
        <Column gap="sm" style={styles.header}>
          <Row gap="md">
            <IconButton icon="chevron-back" label={t('common.back')} onPress={navigateBack} />
            <Column fill>
              <AppText role="heading" variant="title" numberOfLines={1}>
                {title}
              </AppText>
              {subtitle ? (
                <AppText variant="secondary" tone="neutral" numberOfLines={1}>
                  {subtitle}
                </AppText>
              ) : null}
            </Column>
            {actions}
          </Row>
          <OfflineBanner />
          {toolbar}
        </Column>
        <Column fill style={{ paddingBottom: insets.bottom }}>
          {children}
        </Column>
      </Screen>
    </KeyboardAvoidingView>
  );
}

/** Holds a screen's actions within thumb reach. */
export function ScreenFooter({ children }: PropsWithChildren): ReactElement {
  const colors = useColors();
  return (
    <Column gap="sm" style={[styles.footer, { borderTopColor: colors.outlineVariant }]}>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  header: { paddingHorizontal: spacing.lg, paddingTop: spacing.md, paddingBottom: spacing.sm },
  footer: { borderTopWidth: 1, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
});

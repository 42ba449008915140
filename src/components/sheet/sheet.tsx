import BottomSheet, {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  BottomSheetView,
} from '@gorhom/bottom-sheet';
import { type PropsWithChildren, type ReactElement, type ReactNode, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { Portal } from 'react-native-paper';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';

import { useColors } from '@/theme/theme';
import { cornerRadius, spacing } from '@/theme/tokens';

import { AppText } from '../app-text';
import { Button, IconButton } from '../button';
import { Column, Row } from '../layout';
import { useAndroidBackButton } from '../use-android-back-button';

const HANDLE_HEIGHT = 24;
const ANIMATION = { duration: 180 };

type Props = PropsWithChildren<{
  title: string;
  subtitle?: string;
  /** Stays visible above the keyboard: put the text field and the button here. */
  footer?: ReactNode;
  /** Dismissing then asks first. */
  hasUnsavedInput?: boolean;
  onClose: () => void;
}>;

/** A bottom sheet that is open while it is mounted. `children` scroll. */
export function Sheet({
  title,
  subtitle,
  footer,
  hasUnsavedInput,
  onClose,
  children,
}: Props): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const maximumHeight = useSafeAreaFrame().height - insets.top - HANDLE_HEIGHT - spacing.sm;
  const keyboardHeight = useKeyboardState((state) => (state.isVisible ? state.height : 0));
  const sheet = useRef<BottomSheet>(null);
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);

  function requestClose(): void {
    Keyboard.dismiss();
    if (hasUnsavedInput) setIsConfirmingDiscard(true);
    else sheet.current?.close();
  }
  useAndroidBackButton(requestClose);

  return (
    <Portal>
      <View
        role="dialog"
        aria-modal
        aria-label={title}
        onAccessibilityEscape={requestClose}
        style={StyleSheet.absoluteFill}
      >
        <Pressable
          aria-hidden
          tabIndex={-1}
          onPress={requestClose}
          style={StyleSheet.absoluteFill}
        />
        <BottomSheet
          ref={sheet}
          accessible={false}
          accessibilityRole="none"
          accessibilityLabel={null}
          topInset={insets.top}
          animationConfigs={ANIMATION}
          enablePanDownToClose={!hasUnsavedInput}
          enableContentPanningGesture={false}
          backdropComponent={Backdrop}
          backgroundComponent={null}
          handleComponent={Handle}
          style={[styles.sheet, { backgroundColor: colors.surface }]}
          onClose={onClose}
        >
          <BottomSheetView
            style={[
              styles.content,
              {
                maxHeight: maximumHeight,
                paddingBottom: Math.max(keyboardHeight, insets.bottom) + spacing.md,
              },
            ]}
          >
            <Row>
              <Column fill>
                <AppText role="heading" variant="headline" numberOfLines={2}>
                  {title}
                </AppText>
                {subtitle ? (
                  <AppText variant="secondary" tone="neutral" numberOfLines={2}>
                    {subtitle}
                  </AppText>
                ) : null}
              </Column>
              <IconButton
                variant="plain"
                icon="close"
                label={t('common.close')}
                onPress={requestClose}
              />
            </Row>
            {children ? (
              <ScrollView
                tabIndex={0}
                keyboardShouldPersistTaps="handled"
                style={styles.body}
                contentContainerStyle={styles.bodyContent}
              >
                {children}
              </ScrollView>
            ) : null}
            {isConfirmingDiscard ? (
              <DiscardPrompt onKeep={() => setIsConfirmingDiscard(false)} onDiscard={onClose} />
            ) : (
              footer
            )}
          </BottomSheetView>
        </BottomSheet>
      </View>
    </Portal>
  );
}

function DiscardPrompt({
  onKeep,
  onDiscard,
}: {
  onKeep: () => void;
  onDiscard: () => void;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <AppText role="alert" variant="rowTitle">
        {t('common.discard.title')}
      </AppText>
      <Row>
        <Button
          fill
          variant="destructive"
          label={t('common.discard.confirm')}
          onPress={onDiscard}
        />
        <Button fill variant="secondary" label={t('common.discard.cancel')} onPress={onKeep} />
      </Row>
    </>
  );
}

function Backdrop(props: BottomSheetBackdropProps): ReactElement {
  return (
    <View aria-hidden style={styles.backdrop}>
      <BottomSheetBackdrop
        {...props}
        appearsOnIndex={0}
        disappearsOnIndex={-1}
        opacity={0.65}
        pressBehavior="none"
        enableTouchThrough
        accessibilityRole="none"
      />
    </View>
  );
}

function Handle(): ReactElement {
  return (
    <View style={styles.handle}>
      <View style={[styles.handleBar, { backgroundColor: useColors().outline }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  sheet: { borderTopLeftRadius: cornerRadius.sheet, borderTopRightRadius: cornerRadius.sheet },
  backdrop: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  handle: { height: HANDLE_HEIGHT, alignItems: 'center', justifyContent: 'center' },
  handleBar: { width: 36, height: 4, borderRadius: cornerRadius.full },
  content: { paddingHorizontal: spacing.lg, gap: spacing.md },
  body: { flexGrow: 0, flexShrink: 1 },
  bodyContent: { gap: spacing.sm },
});

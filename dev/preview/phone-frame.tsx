import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

const WIDEST_PHONE = 500;

/** Draws the app at the size of a phone when the window is wider than one. */
export function PhoneFrame({ children }: PropsWithChildren): ReactElement {
  const isWide = useWindowDimensions().width > WIDEST_PHONE;
  return (
    <View style={styles.window}>
      <View style={isWide ? styles.frame : styles.fullScreen}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  window: { flex: 1, alignItems: 'center', justifyContent: 'center', backgroundColor: '#23232E' },
  frame: { width: 390, height: 844, maxHeight: '96%', borderRadius: 32, overflow: 'hidden' },
  fullScreen: { flex: 1, alignSelf: 'stretch' },
});

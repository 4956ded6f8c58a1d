import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { getPreviewDirection } from './browserAdapters';
import './preview.css';

declare module 'react-native' {
  interface ViewProps {
    /** react-native-web resolves start and end styles from the nearest `dir`. */
    dir?: 'ltr' | 'rtl';
  }
}

export function PreviewFrame({ children }: PropsWithChildren) {
  return (
    <View dir={getPreviewDirection()} style={styles.frame}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, overflow: 'hidden' },
});

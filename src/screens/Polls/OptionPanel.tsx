import type { PropsWithChildren } from 'react';
import { StyleSheet } from 'react-native';
import { Column } from '../../components/layout/Flex';

/** One option's controls or result inside a RowGroup. */
export function OptionPanel({ gap = 4, children }: PropsWithChildren<{ gap?: number }>) {
  return (
    <Column gap={gap} style={styles.panel}>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  panel: { paddingHorizontal: 16, paddingVertical: 12 },
});

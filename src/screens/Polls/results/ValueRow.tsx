import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Row } from '../../../components/layout/Flex';

/** A label with its badges, followed by `value`, which stays at the end edge when the row wraps. */
export function ValueRow({ value, children }: PropsWithChildren<{ value: ReactNode }>) {
  return (
    <Row wrap gap={6} style={styles.row}>
      {children}
      <View style={styles.value}>{value}</View>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { rowGap: 2 },
  value: { maxWidth: '100%', marginStart: 'auto' },
});

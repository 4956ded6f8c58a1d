import type { PropsWithChildren } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { GAP } from '../../theme/metrics';

type FlexProps = ViewProps & {
  gap?: number;
  /** Takes the remaining space of its parent. */
  fill?: boolean;
};

export function Column({ gap = GAP, fill, style, ...viewProps }: FlexProps) {
  return (
    <View style={[{ rowGap: gap, columnGap: gap }, fill && styles.fill, style]} {...viewProps} />
  );
}

export function Row({ wrap, style, ...flexProps }: FlexProps & { wrap?: boolean }) {
  return <Column style={[styles.row, wrap && styles.wrap, style]} {...flexProps} />;
}

/** Puts its children at opposite ends, and on two lines when they do not fit on one. */
export function SpreadRow({ children }: PropsWithChildren) {
  return (
    <Row wrap gap={8} style={styles.spread}>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  row: { flexDirection: 'row', alignItems: 'center' },
  wrap: { flexWrap: 'wrap', maxWidth: '100%' },
  spread: { justifyContent: 'space-between' },
});

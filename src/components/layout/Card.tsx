import { Children, isValidElement, type PropsWithChildren } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { Divider } from 'react-native-paper';
import { TapGuardScope } from '../../context/TapGuardContext';
import { RADIUS } from '../../theme/metrics';
import { useColors } from '../../theme/themes';
import { Touchable } from '../buttons/Touchable';

type CardProps = PropsWithChildren<{
  onPress?(): void;
  gap?: number;
  style?: StyleProp<ViewStyle>;
}>;

export function Card({ onPress, gap = 10, style, children }: CardProps) {
  const colors = useColors();
  const cardStyle = [
    styles.card,
    { gap, backgroundColor: colors.surface, borderColor: colors.outline },
    style,
  ];
  if (!onPress) return <View style={cardStyle}>{children}</View>;
  return (
    <Touchable style={cardStyle} onPress={onPress}>
      {children}
    </Touchable>
  );
}

/** A card of rows with dividers between them. It renders nothing without rows. */
export function RowGroup({ children }: PropsWithChildren) {
  const rows = Children.toArray(children).filter(isValidElement);
  if (rows.length === 0) return null;
  return (
    <Card gap={0} style={styles.group}>
      {rows.map((row, index) => (
        <TapGuardScope key={row.key} layoutKey={`${index},${rows.length}`}>
          {index > 0 && <Divider style={styles.divider} />}
          {row}
        </TapGuardScope>
      ))}
    </Card>
  );
}

type RowGroupItemProps = PropsWithChildren<{ isFirst: boolean; isLast: boolean }>;

/** One slice of a RowGroup, for virtualized lists, which cannot wrap their rows in one card. */
export function RowGroupItem({ isFirst, isLast, children }: RowGroupItemProps) {
  return (
    <Card gap={0} style={[styles.group, !isFirst && styles.openTop, !isLast && styles.openBottom]}>
      {!isFirst && <Divider style={styles.divider} />}
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 16, borderRadius: RADIUS.card, borderWidth: 1, overflow: 'hidden' },
  group: { padding: 0 },
  divider: { height: 1, marginHorizontal: 16 },
  openTop: { borderTopWidth: 0, borderTopStartRadius: 0, borderTopEndRadius: 0 },
  openBottom: { borderBottomWidth: 0, borderBottomStartRadius: 0, borderBottomEndRadius: 0 },
});

import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useIsNarrow } from '../../hooks/useIsNarrow';
import { GAP } from '../../theme/metrics';
import { Touchable } from '../buttons/Touchable';
import { Icon } from '../graphics/Icon';
import { AppText, Caption } from '../text/AppText';
import { Column, Row } from './Flex';

const MAX_LINE_COUNT = 3;

type ListRowProps = PropsWithChildren<{
  title: string;
  subtitle?: string;
  leading?: ReactNode;
  /** Replaces the chevron, or goes below the text where the row is narrow. */
  badge?: ReactNode;
  /** Replaces the chevron of a pressable row. */
  trailing?: ReactNode;
  /** A control beside the row, with its own touch target. */
  accessory?: ReactNode;
  /** For a row that shows or hides the rows below it. */
  isExpanded?: boolean;
  onPress?(): void;
}>;

export function ListRow({
  title,
  subtitle,
  leading,
  badge,
  trailing,
  accessory,
  isExpanded,
  onPress,
  children,
}: ListRowProps) {
  const isNarrow = useIsNarrow();
  // Larger text needs more lines for the same words.
  const maxLineCount = Math.ceil(MAX_LINE_COUNT * useWindowDimensions().fontScale);
  const needsFullWidth = isNarrow && Boolean(subtitle || children);
  const chevron = onPress && !accessory && !needsFullWidth && (
    <Icon name="chevron-right" color="neutral" />
  );
  const content = (
    <>
      {leading}
      <Column gap={1} fill>
        <AppText variant="label" numberOfLines={maxLineCount}>
          {title}
        </AppText>
        {subtitle ? <Caption numberOfLines={maxLineCount}>{subtitle}</Caption> : null}
        {children}
        {isNarrow && badge && <Row style={styles.badge}>{badge}</Row>}
      </Column>
      {(!isNarrow && badge) || trailing || chevron}
    </>
  );
  const rowStyle = [styles.row, !accessory && styles.paddedEnd];

  return (
    <Row gap={4} style={accessory ? styles.withAccessory : null}>
      {onPress ? (
        <Touchable aria-expanded={isExpanded} style={rowStyle} onPress={onPress}>
          {content}
        </Touchable>
      ) : (
        <View style={rowStyle}>{content}</View>
      )}
      {accessory}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: GAP,
    minHeight: 56,
    paddingVertical: 12,
    paddingStart: 16,
  },
  badge: { marginTop: 4 },
  paddedEnd: { paddingEnd: 16 },
  withAccessory: { paddingEnd: 8 },
});

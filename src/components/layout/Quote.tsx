import type { PropsWithChildren } from 'react';
import { StyleSheet } from 'react-native';
import { RADIUS } from '../../theme/metrics';
import { useColors } from '../../theme/themes';
import { Column } from './Flex';

/** An inset panel for content that is quoted inside a card or a sheet. */
export function Quote({ children }: PropsWithChildren) {
  const colors = useColors();
  return (
    <Column gap={6} style={[styles.quote, { backgroundColor: colors.background }]}>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  quote: { padding: 12, borderRadius: RADIUS.field },
});

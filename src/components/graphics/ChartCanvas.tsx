import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { Svg } from 'react-native-svg';
import { useIsRtl } from '../../context/AdaptersContext';

export function formatSvgPercent(share: number): string {
  return `${(Math.min(1, share) * 100).toFixed(2)}%`;
}

/** A full-width drawing that is mirrored in a right-to-left layout. It must not contain text. */
export function ChartCanvas({ height, children }: PropsWithChildren<{ height: number }>) {
  return (
    <View aria-hidden style={useIsRtl() && styles.mirrored}>
      <Svg width="100%" height={height}>
        {children}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  mirrored: { transform: [{ scaleX: -1 }] },
});

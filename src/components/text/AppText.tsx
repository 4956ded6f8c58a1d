import { useContext } from 'react';
import { StyleSheet, Text, type TextProps, type TextStyle } from 'react-native';
import { MaxFontScaleContext } from '../../context/MaxFontScaleContext';
import type { ColorName } from '../../theme/colors';
import { useColors } from '../../theme/themes';
import { TEXT_STYLES, type TextVariant } from '../../theme/typography';
import { isRtlText } from '../../utils/text';

// React Native swaps left and right in a right-to-left layout.
const TEXT_ALIGNMENTS = { start: 'left', center: 'center', end: 'right' } as const;
const HEADING_VARIANTS: TextVariant[] = ['display', 'headline'];
/** Large type grows less, so that a long word still fits on a line. */
const MAX_SCALES: Partial<Record<TextVariant, number>> = {
  display: 1.3,
  headline: 1.5,
  title: 1.8,
};

export type AppTextProps = TextProps & {
  variant?: TextVariant;
  color?: ColorName;
  align?: keyof typeof TEXT_ALIGNMENTS;
  /** Takes the remaining width of a row. */
  fill?: boolean;
};

/** A text is truncated at the end of its paragraph's direction, which must therefore be its own. */
function getTruncationStyle({ numberOfLines, children }: TextProps): TextStyle | undefined {
  if (numberOfLines === undefined || typeof children !== 'string') return undefined;
  return { writingDirection: isRtlText(children) ? 'rtl' : 'ltr' };
}

export function AppText({
  variant = 'body',
  color = 'text',
  align = 'start',
  fill,
  style,
  ...textProps
}: AppTextProps) {
  const colors = useColors();
  const maxScale = Math.min(useContext(MaxFontScaleContext), MAX_SCALES[variant] ?? Infinity);
  return (
    <Text
      role={HEADING_VARIANTS.includes(variant) ? 'heading' : undefined}
      maxFontSizeMultiplier={maxScale}
      style={[
        TEXT_STYLES[variant],
        fill ? styles.fill : styles.shrink,
        { color: colors[color], textAlign: TEXT_ALIGNMENTS[align] },
        getTruncationStyle(textProps),
        style,
      ]}
      {...textProps}
    />
  );
}

export function Caption(props: AppTextProps) {
  return <AppText variant="caption" color="neutral" {...props} />;
}

const styles = StyleSheet.create({
  fill: { flex: 1, minWidth: 0 },
  shrink: { flexShrink: 1 },
});

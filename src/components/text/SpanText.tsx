import { StyleSheet, Text, View } from 'react-native';
import { useIsRtl } from '../../context/AdaptersContext';
import { useColors } from '../../theme/themes';
import { FONTS } from '../../theme/typography';
import { openExternalLink } from '../../utils/externalLinks';
import { isRtlText } from '../../utils/text';
import { joinSpans, splitByDirection, type TextSpan } from '../../utils/textSpans';
import { AppText, type AppTextProps } from './AppText';

type SpanTextProps = Omit<AppTextProps, 'children'> & { spans: TextSpan[] };

function DirectedText({ spans, style, ...textProps }: SpanTextProps) {
  const colors = useColors();
  const isRtl = isRtlText(joinSpans(spans));
  const align = isRtl === useIsRtl() ? 'start' : 'end';

  function renderSpan({ text, isBold, isMention, url }: TextSpan, index: number) {
    if (!isBold && !isMention && !url) return text;
    return (
      <Text
        key={index}
        role={url ? 'link' : undefined}
        style={[
          isBold && styles.bold,
          isMention && [styles.mention, { color: colors.primary }],
          Boolean(url) && [styles.link, { color: colors.primary }],
        ]}
        onPress={url ? () => openExternalLink(url) : undefined}
      >
        {text}
      </Text>
    );
  }

  return (
    <AppText
      align={align}
      style={[{ writingDirection: isRtl ? 'rtl' : 'ltr' }, style]}
      {...textProps}
    >
      {spans.map(renderSpan)}
    </AppText>
  );
}

/** Styled text in which each paragraph keeps its own direction, in either layout. */
export function SpanText({ spans, fill, ...textProps }: SpanTextProps) {
  // A line limit cannot extend over several Text elements.
  const parts = textProps.numberOfLines ? [spans] : splitByDirection(spans);
  if (parts.length === 1) return <DirectedText spans={spans} fill={fill} {...textProps} />;
  return (
    <View style={fill ? styles.fill : styles.shrink}>
      {parts.map((part, index) => (
        <DirectedText key={index} spans={part} {...textProps} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bold: { fontFamily: FONTS.semibold },
  mention: { fontFamily: FONTS.medium },
  link: { textDecorationLine: 'underline' },
  fill: { flex: 1 },
  shrink: { flexShrink: 1 },
});

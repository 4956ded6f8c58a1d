import { useMemo } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import type { TextFormat } from '../../api/schema';
import { useIsRtl } from '../../context/AdaptersContext';
import { useColors } from '../../theme/themes';
import { FONTS } from '../../theme/typography';
import { parseMarkdown, type TextBlock } from '../../utils/markdown';
import { isRtlText } from '../../utils/text';
import { joinSpans } from '../../utils/textSpans';
import { AppText, type AppTextProps } from './AppText';
import { SpanText } from './SpanText';
import { UserText } from './UserText';

const LIST_INDENT = 24;

type StyleProps = Pick<AppTextProps, 'variant' | 'color' | 'selectable'>;
type BlockProps = StyleProps & { block: TextBlock };

function BlockContent({ block: { kind, spans }, ...textProps }: BlockProps) {
  const colors = useColors();
  if (kind === 'divider') return <View style={[styles.divider, { borderColor: colors.outline }]} />;
  if (kind === 'paragraph') return <SpanText spans={spans} {...textProps} />;
  return <SpanText role="heading" spans={spans} style={styles[kind]} {...textProps} />;
}

/** The marker is at the start of the item's own direction, which can oppose the layout's. */
function ListItem({ block, ...textProps }: BlockProps) {
  const isRtl = isRtlText(joinSpans(block.spans));
  const followsLayout = isRtl === useIsRtl();
  const minWidth = LIST_INDENT * useWindowDimensions().fontScale;
  return (
    <View style={followsLayout ? styles.row : styles.reversedRow}>
      <View style={{ width: (block.listDepth - 1) * LIST_INDENT, maxWidth: '40%' }} />
      <AppText
        {...textProps}
        align="center"
        style={[styles.marker, { minWidth, writingDirection: isRtl ? 'rtl' : 'ltr' }]}
      >
        {block.marker}
      </AppText>
      <View style={styles.itemContent}>
        <BlockContent block={block} {...textProps} />
      </View>
    </View>
  );
}

function getSpaceAbove(block: TextBlock, previousBlock: TextBlock | undefined): number {
  if (!previousBlock) return 0;
  if (block.kind !== 'paragraph') return 16;
  const isInList = block.listDepth > 0 && previousBlock.listDepth > 0;
  return isInList || previousBlock.kind !== 'paragraph' ? 4 : 12;
}

function MarkdownText({ children, ...textProps }: StyleProps & { children: string }) {
  const blocks = useMemo(() => parseMarkdown(children), [children]);
  return (
    <View>
      {blocks.map((block, index) => {
        const Block = block.listDepth > 0 ? ListItem : BlockContent;
        return (
          <View key={index} style={{ marginTop: getSpaceAbove(block, blocks[index - 1]) }}>
            <Block block={block} {...textProps} />
          </View>
        );
      })}
    </View>
  );
}

type FormattedTextProps = StyleProps & { children: string; format: TextFormat };

/** An announcement's body, or the description of a poll or an event. */
export function FormattedText({ format, ...textProps }: FormattedTextProps) {
  return format === 'plain' ? (
    <UserText hasLinks {...textProps} />
  ) : (
    <MarkdownText {...textProps} />
  );
}

const styles = StyleSheet.create({
  heading: { fontFamily: FONTS.semibold, fontSize: 19, lineHeight: 26 },
  subheading: { fontFamily: FONTS.semibold, fontSize: 17, lineHeight: 24 },
  divider: { marginBottom: 12, borderTopWidth: 1 },
  row: { flexDirection: 'row' },
  reversedRow: { flexDirection: 'row-reverse' },
  marker: { flexShrink: 0, paddingHorizontal: 4 },
  itemContent: { flex: 1 },
});

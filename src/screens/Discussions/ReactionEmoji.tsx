import type { ReactionKind } from '../../api/schema';
import { AppText } from '../../components/text/AppText';

/** In display order. */
export const REACTION_KINDS: ReactionKind[] = [
  'like',
  'love',
  'thanks',
  'celebration',
  'laughter',
  'concern',
];

// None is newer than Unicode 6.1, so every supported Android version has a glyph for each.
const EMOJI_BY_KIND: Record<ReactionKind, string> = {
  like: '👍',
  love: '❤️',
  thanks: '🙏',
  celebration: '🎉',
  laughter: '😂',
  concern: '😟',
};

/** Decorative: the enclosing element has the label. */
export function ReactionEmoji({ kind, size }: { kind: ReactionKind; size: number }) {
  const style = { fontSize: size, lineHeight: Math.ceil(size * 1.3) };
  return (
    <AppText aria-hidden maxFontSizeMultiplier={1.3} style={style}>
      {EMOJI_BY_KIND[kind]}
    </AppText>
  );
}

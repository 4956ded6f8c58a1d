import type { ReactionKind } from '../../api/schema';

export const REACTION_EMOJIS: Record<ReactionKind, string> = {
  like: '👍',
  love: '❤️',
  thanks: '🙏',
  celebration: '🎉',
  laughter: '😄',
  concern: '😟',
};

/** In display order. */
export const REACTION_KINDS: ReactionKind[] = [
  'like',
  'love',
  'thanks',
  'celebration',
  'laughter',
  'concern',
];

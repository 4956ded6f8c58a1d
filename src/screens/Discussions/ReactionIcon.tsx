import type { ReactionKind } from '../../api/schema';
import { Icon } from '../../components/graphics/Icon';
import type { TonedIcon } from '../../constants/icons';

/** In display order. */
export const REACTION_KINDS: ReactionKind[] = [
  'like',
  'love',
  'thanks',
  'celebration',
  'laughter',
  'concern',
];

// Unlike emoji, these do not depend on the fonts of the device.
const ICONS: Record<ReactionKind, TonedIcon> = {
  like: { icon: 'thumb-up', tone: 'primary' },
  love: { icon: 'heart', tone: 'red' },
  thanks: { icon: 'hands-pray', tone: 'blue' },
  celebration: { icon: 'party-popper', tone: 'plum' },
  laughter: { icon: 'emoticon-lol', tone: 'green' },
  concern: { icon: 'emoticon-sad', tone: 'amber' },
};

export function ReactionIcon({ kind, size }: { kind: ReactionKind; size: number }) {
  return <Icon name={ICONS[kind].icon} color={ICONS[kind].tone} size={size} />;
}

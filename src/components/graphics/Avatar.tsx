import type { ColorName, Tone } from '../../theme/colors';
import { FONTS } from '../../theme/typography';
import { getInitials } from '../../utils/text';
import { AppText } from '../text/AppText';
import { Icon } from './Icon';
import { Tile } from './Tile';

const AVATAR_TONES: Tone[] = ['blue', 'amber', 'green', 'plum', 'red', 'primary'];

function chooseTone(name: string): Tone {
  const hash = [...name].reduce((sum, character) => sum + character.charCodeAt(0), 0);
  return AVATAR_TONES[hash % AVATAR_TONES.length] ?? 'blue';
}

type AvatarProps = { name: string | null | undefined; size?: number };

function Initials({ name, size, color }: { name: string; size: number; color: ColorName }) {
  const font = { fontFamily: FONTS.semibold, fontSize: size * 0.36, lineHeight: size * 0.6 };
  return (
    <AppText aria-hidden color={color} allowFontScaling={false} style={font}>
      {getInitials(name)}
    </AppText>
  );
}

export function Avatar({ name, size = 40 }: AvatarProps) {
  const tone = name ? chooseTone(name) : 'neutral';
  return (
    <Tile isRound size={size} background={`${tone}Container`}>
      {name ? (
        <Initials name={name} size={size} color={tone} />
      ) : (
        <Icon name="account-outline" color={tone} size={size / 2} />
      )}
    </Tile>
  );
}

export function CommunityAvatar({ name, size = 42 }: { name: string; size?: number }) {
  return (
    <Tile size={size} background="brand">
      <Initials name={name} size={size} color="onBrand" />
    </Tile>
  );
}

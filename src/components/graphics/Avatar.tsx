import { StyleSheet } from 'react-native';
import type { ColorName } from '../../theme/colors';
import { FONTS } from '../../theme/typography';
import { chooseByHash } from '../../utils/hash';
import { getInitials } from '../../utils/text';
import { StoredImage } from '../images/StoredImage';
import { AppText } from '../text/AppText';
import { Icon } from './Icon';
import { Tile } from './Tile';

const AVATAR_TONES = ['blue', 'amber', 'green', 'plum', 'red', 'primary'] as const;

/** A member or a roster entry holds its account in `userId`. A candidate has only a name. */
export type AvatarUser = {
  displayName: string | null;
  id?: string;
  userId?: string | null;
  photoId?: string | null;
};

type AvatarProps = { user: AvatarUser | null | undefined; size?: number };

function Initials({ name, size, color }: { name: string; size: number; color: ColorName }) {
  const font = { fontFamily: FONTS.semibold, fontSize: size * 0.36, lineHeight: size * 0.6 };
  return (
    <AppText aria-hidden color={color} allowFontScaling={false} style={font}>
      {getInitials(name)}
    </AppText>
  );
}

export function Avatar({ user, size = 40 }: AvatarProps) {
  const name = user?.displayName;
  const tone = name ? chooseByHash(AVATAR_TONES, user.userId ?? user.id ?? name) : 'neutral';
  return (
    <Tile isRound size={size} background={`${tone}Container`}>
      {name ? (
        <Initials name={name} size={size} color={tone} />
      ) : (
        <Icon name="account-outline" color={tone} size={size / 2} />
      )}
      {/* The initials remain below the photo, for as long as it has not loaded. */}
      {user?.photoId && (
        <StoredImage
          aria-hidden
          image={{ id: user.photoId }}
          // A hide makes the server refuse this id, which a copy on disk would bypass.
          cachePolicy="memory"
          style={[StyleSheet.absoluteFill, { borderRadius: size / 2 }]}
        />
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

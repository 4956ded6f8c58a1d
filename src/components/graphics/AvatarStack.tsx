import { StyleSheet, View } from 'react-native';
import type { UserSummary } from '../../api/schema';
import { RADIUS } from '../../theme/metrics';
import { useColors } from '../../theme/themes';
import { Row } from '../layout/Flex';
import { Avatar } from './Avatar';

/** Overlapping avatars on a card. */
export function AvatarStack({ users }: { users: UserSummary[] }) {
  const colors = useColors();
  return (
    <Row aria-hidden gap={0}>
      {users.map((user, index) => (
        <View
          key={user.id}
          style={[
            styles.ring,
            index > 0 && styles.overlapping,
            { backgroundColor: colors.surface },
          ]}
        >
          <Avatar user={user} size={30} />
        </View>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  ring: { padding: 2, borderRadius: RADIUS.pill },
  overlapping: { marginStart: -8 },
});

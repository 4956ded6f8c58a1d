import { StyleSheet } from 'react-native';
import Animated, { ZoomIn } from 'react-native-reanimated';
import { Icon } from '../../../components/graphics/Icon';
import { Tile } from '../../../components/graphics/Tile';
import { Row } from '../../../components/layout/Flex';
import { AppText } from '../../../components/text/AppText';
import { RADIUS } from '../../../theme/metrics';
import { useColors } from '../../../theme/themes';

const ENTERING = ZoomIn.duration(320);

export function VoteConfirmation({ message }: { message: string }) {
  const colors = useColors();
  return (
    <Row style={[styles.card, { backgroundColor: colors.greenContainer }]}>
      <Animated.View entering={ENTERING}>
        <Tile isRound background="green">
          <Icon name="check-bold" color="greenContainer" />
        </Tile>
      </Animated.View>
      <AppText variant="label" color="green" fill>
        {message}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  card: { padding: 14, borderRadius: RADIUS.card },
});

import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/buttons/Button';
import { Row } from '../../../components/layout/Flex';
import { MaxFontScaleContext } from '../../../context/MaxFontScaleContext';
import { GAP, MAX_FLOATING_FONT_SCALE, RADIUS, SCREEN_MARGIN } from '../../../theme/metrics';
import { useColors } from '../../../theme/themes';

type JumpButtonsProps = {
  nextNewPostId?: string | null;
  lastPostId: string | null;
  onJump(postId: string): void;
};

export function JumpButtons({ nextNewPostId, lastPostId, onJump }: JumpButtonsProps) {
  const { t } = useTranslation();
  const colors = useColors();
  const buttonStyle = [styles.button, { boxShadow: `0 4px 12px ${colors.shadow}` }];
  return (
    <MaxFontScaleContext value={MAX_FLOATING_FONT_SCALE}>
      <Row wrap gap={8} style={styles.row}>
        {lastPostId && (
          <View style={buttonStyle}>
            <Button
              isCompact
              variant="tonal"
              icon="arrow-collapse-down"
              label={t('discussions.goToEnd')}
              onPress={() => onJump(lastPostId)}
            />
          </View>
        )}
        {nextNewPostId && (
          <View style={buttonStyle}>
            <Button
              isCompact
              label={t('discussions.nextNew')}
              onPress={() => onJump(nextNewPostId)}
            />
          </View>
        )}
      </Row>
    </MaxFontScaleContext>
  );
}

const styles = StyleSheet.create({
  row: {
    position: 'absolute',
    start: SCREEN_MARGIN,
    end: SCREEN_MARGIN,
    bottom: GAP,
    justifyContent: 'flex-end',
    pointerEvents: 'box-none',
  },
  button: { borderRadius: RADIUS.field },
});

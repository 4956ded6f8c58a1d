import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { GAP } from '../../theme/metrics';
import { useColors } from '../../theme/themes';
import { Tile } from '../graphics/Tile';
import { Card, RowGroup } from '../layout/Card';
import { Column, Row } from '../layout/Flex';

const PULSE_DURATION_MS = 800;

function Bar({ width, height = 12 }: { width: `${number}%`; height?: number }) {
  const colors = useColors();
  return <View style={{ width, height, borderRadius: 6, backgroundColor: colors.outline }} />;
}

function RowsShape({ rowCount = 6 }) {
  return (
    <RowGroup>
      {Array.from({ length: rowCount }, (_, index) => (
        <Row key={index} style={styles.row}>
          <Tile background="outline" />
          <Column gap={8} fill>
            <Bar width="70%" />
            <Bar width="45%" />
          </Column>
        </Row>
      ))}
    </RowGroup>
  );
}

function CardsShape() {
  return Array.from({ length: 3 }, (_, index) => (
    <Card key={index} gap={14}>
      <Bar width="30%" height={20} />
      <Bar width="80%" height={16} />
      <Bar width="100%" />
      <Bar width="55%" />
    </Card>
  ));
}

function DetailShape() {
  return (
    <>
      <Bar width="80%" height={26} />
      <Bar width="40%" />
      <Bar width="100%" />
      <Bar width="90%" />
      <RowsShape rowCount={3} />
    </>
  );
}

const SHAPES = { rows: RowsShape, cards: CardsShape, detail: DetailShape };

export type SkeletonShape = keyof typeof SHAPES;

export function Skeleton({ shape }: { shape: SkeletonShape }) {
  const { t } = useTranslation();
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  const Shape = SHAPES[shape];

  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.5, { duration: PULSE_DURATION_MS }), -1, true));
  }, [opacity]);

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('states.loading')}
      style={[styles.container, pulseStyle]}
    >
      <Shape />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  container: { gap: GAP },
  row: { paddingHorizontal: 16, paddingVertical: 12 },
});

import { StyleSheet } from 'react-native';
import { Icon } from '../../../components/graphics/Icon';
import { Tile } from '../../../components/graphics/Tile';
import { Column, Row } from '../../../components/layout/Flex';
import { AppText } from '../../../components/text/AppText';
import type { IconName } from '../../../constants/icons';
import type { ColorName } from '../../../theme/colors';
import { RADIUS } from '../../../theme/metrics';
import { useColors } from '../../../theme/themes';
import type { Verdict } from './verdicts';

type VerdictAppearance = {
  icon: IconName;
  card: ColorName;
  tile: ColorName;
  title: ColorName;
  detail: ColorName;
};

const BRAND_COLORS = {
  card: 'brand',
  tile: 'highlight',
  title: 'onBrand',
  detail: 'onBrandSecondary',
} as const;

const VERDICT_APPEARANCES: Record<Verdict['style'], VerdictAppearance> = {
  winner: { icon: 'trophy', ...BRAND_COLORS },
  summary: { icon: 'chart-bar', ...BRAND_COLORS },
  passed: {
    icon: 'check-bold',
    card: 'greenContainer',
    tile: 'green',
    title: 'green',
    detail: 'green',
  },
  failed: { icon: 'close-thick', card: 'redContainer', tile: 'red', title: 'red', detail: 'red' },
  undecided: {
    icon: 'scale-balance',
    card: 'amberContainer',
    tile: 'amber',
    title: 'amber',
    detail: 'amber',
  },
};

export function VerdictCard({ verdict }: { verdict: Verdict }) {
  const colors = useColors();
  const appearance = VERDICT_APPEARANCES[verdict.style];
  return (
    <Row gap={14} style={[styles.card, { backgroundColor: colors[appearance.card] }]}>
      <Tile size={44} background={appearance.tile}>
        <Icon name={appearance.icon} color={appearance.card} size={24} />
      </Tile>
      <Column gap={0} fill>
        <AppText variant="headline" color={appearance.title}>
          {verdict.title}
        </AppText>
        <AppText color={appearance.detail}>{verdict.detail}</AppText>
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  card: { padding: 16, borderRadius: RADIUS.card },
});

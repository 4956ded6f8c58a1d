import dayjs from 'dayjs';
import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import type { TonedIcon } from '../../constants/icons';
import { formatDateParts, isCurrentYear } from '../../i18n/formatDates';
import type { ColorName, Tone } from '../../theme/colors';
import { useColors } from '../../theme/themes';
import { FONTS } from '../../theme/typography';
import { AppText } from '../text/AppText';
import { Icon } from './Icon';

type TileProps = PropsWithChildren<{ background: ColorName; size?: number; isRound?: boolean }>;

/** The colored square or circle behind an icon, initials or a date. */
export function Tile({ background, size = 42, isRound, children }: TileProps) {
  const colors = useColors();
  const shape = { width: size, height: size, borderRadius: size * (isRound ? 0.5 : 0.3) };
  return (
    <View style={[styles.tile, shape, { backgroundColor: colors[background] }]}>{children}</View>
  );
}

export function IconTile({ icon, tone }: TonedIcon) {
  return (
    <Tile background={`${tone}Container`}>
      <Icon name={icon} color={tone} />
    </Tile>
  );
}

export function DateTile({ date, tone = 'green' }: { date: string; tone?: Tone }) {
  const hasYear = !isCurrentYear(date);
  return (
    <Tile background={`${tone}Container`} size={48}>
      <AppText
        variant="tab"
        color={tone}
        allowFontScaling={false}
        style={[styles.month, hasYear && styles.compactLine]}
      >
        {formatDateParts(date, { month: 'short' })}
      </AppText>
      <AppText
        variant="title"
        color={tone}
        allowFontScaling={false}
        style={[styles.day, hasYear && styles.compactDay]}
      >
        {dayjs(date).date()}
      </AppText>
      {hasYear && (
        <AppText variant="tab" color={tone} allowFontScaling={false} style={styles.compactLine}>
          {dayjs(date).year()}
        </AppText>
      )}
    </Tile>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
  month: { textTransform: 'uppercase' },
  day: { fontFamily: FONTS.semibold, fontSize: 19, lineHeight: 21 },
  compactLine: { fontSize: 10, lineHeight: 13 },
  compactDay: { fontSize: 16, lineHeight: 17 },
});

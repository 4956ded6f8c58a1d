import { Fragment, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Divider } from 'react-native-paper';
import { IconButton } from '../../../../components/buttons/IconButton';
import { Column, Row } from '../../../../components/layout/Flex';
import { Caption } from '../../../../components/text/AppText';
import { MaxFontScaleContext } from '../../../../context/MaxFontScaleContext';
import { useIsNarrow } from '../../../../hooks/useIsNarrow';

const CELLS_WIDTH_PERCENT = 57;
/** Below this width, which only large text reaches, a row's heading goes above its cells. */
const MIN_INLINE_WIDTH = 300;
const MAX_CELL_FONT_SCALE = 1.5;

type RoundsRow = { heading: ReactNode; cells: ReactNode[] };
type TableRowProps = RoundsRow & { startIndex: number; cellCount: number };

function TableRow({ heading, cells, startIndex, cellCount }: TableRowProps) {
  const isStacked = useIsNarrow(MIN_INLINE_WIDTH);
  const cellWidth = `${Math.floor((isStacked ? 100 : CELLS_WIDTH_PERCENT) / cellCount)}%` as const;
  return (
    <Row role="row" wrap={isStacked} gap={0} style={styles.row}>
      <Column role="rowheader" fill={!isStacked} style={isStacked && styles.stackedHeading}>
        {heading}
      </Column>
      <MaxFontScaleContext value={MAX_CELL_FONT_SCALE}>
        {cells.slice(startIndex, startIndex + cellCount).map((cell, index) => (
          <View key={index} role="cell" style={[styles.cell, { width: cellWidth }]}>
            {cell}
          </View>
        ))}
      </MaxFontScaleContext>
    </Row>
  );
}

type PagedRoundsProps = { roundCount: number; visibleRoundCount: number; rows: RoundsRow[] };

/** A table of a few rounds at a time, so that 20 rounds fit a narrow screen. Opens on the last. */
export function PagedRounds({ roundCount, visibleRoundCount, rows }: PagedRoundsProps) {
  const { t } = useTranslation();
  const [requestedIndex, setRequestedIndex] = useState<number>();
  const lastStartIndex = Math.max(0, roundCount - visibleRoundCount);
  const startIndex = Math.max(0, Math.min(requestedIndex ?? lastStartIndex, lastStartIndex));
  const page = { startIndex, cellCount: visibleRoundCount };

  return (
    <View role="table" aria-label={t('results.rounds')} style={styles.table}>
      {lastStartIndex > 0 && (
        <Row gap={0}>
          <IconButton
            icon="chevron-left"
            label={t('results.earlierRounds')}
            isDisabled={startIndex === 0}
            onPress={() => setRequestedIndex(startIndex - visibleRoundCount)}
          />
          <Caption fill align="center">
            {t('results.roundCount', { count: roundCount })}
          </Caption>
          <IconButton
            icon="chevron-right"
            label={t('results.laterRounds')}
            isDisabled={startIndex === lastStartIndex}
            onPress={() => setRequestedIndex(startIndex + visibleRoundCount)}
          />
        </Row>
      )}
      <TableRow
        {...page}
        heading={<Caption variant="captionStrong">{t('results.rounds')}</Caption>}
        cells={Array.from({ length: roundCount }, (_, index) => (
          <Caption key={index} variant="captionStrong">
            {index + 1}
          </Caption>
        ))}
      />
      {rows.map((row, index) => (
        <Fragment key={index}>
          <Divider />
          <TableRow {...page} {...row} />
        </Fragment>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  table: { marginVertical: -8 },
  row: { minHeight: 40, paddingVertical: 6 },
  stackedHeading: { width: '100%' },
  cell: { alignItems: 'center' },
});

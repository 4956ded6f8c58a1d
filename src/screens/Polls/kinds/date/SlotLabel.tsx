import { StyleSheet } from 'react-native';
import type { OptionContent } from '../../../../api/schema';
import { DateTile } from '../../../../components/graphics/Tile';
import { Column, Row } from '../../../../components/layout/Flex';
import { AppText, Caption } from '../../../../components/text/AppText';
import { formatDateParts } from '../../../../i18n/formatDates';
import { capitalizeFirstLetter } from '../../../../utils/text';
import { formatSlotTime, getSlotDate } from '../../pollOptions';

export function SlotLabel({ option }: { option: OptionContent }) {
  const date = getSlotDate(option);
  return (
    <Row gap={10} style={styles.label}>
      <DateTile date={date} />
      <Column gap={0} fill>
        <AppText variant="label">
          {capitalizeFirstLetter(formatDateParts(date, { weekday: 'long' }))}
        </AppText>
        <Caption>{formatSlotTime(option)}</Caption>
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  label: { flexGrow: 1, flexShrink: 1 },
});

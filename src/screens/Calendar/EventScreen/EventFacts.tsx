import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { EventDetail, SeriesSummary } from '../../../api/schema';
import { IconButton } from '../../../components/buttons/IconButton';
import { IconTile } from '../../../components/graphics/Tile';
import { RowGroup } from '../../../components/layout/Card';
import { Row } from '../../../components/layout/Flex';
import { ListRow } from '../../../components/layout/ListRow';
import { Caption } from '../../../components/text/AppText';
import { UserText } from '../../../components/text/UserText';
import { formatShortDate } from '../../../i18n/formatDates';
import { formatFrequency, listScheduleLines } from '../../../i18n/formatEvents';
import { joinDetails } from '../../../i18n/joinDetails';
import { copyText } from '../../../utils/clipboard';

function LocationRow({ location }: { location: string }) {
  const { t } = useTranslation();
  return (
    <Row style={styles.location}>
      <IconTile icon="map-marker-outline" tone="green" />
      <UserText hasLinks fill variant="label" align="start">
        {location}
      </UserText>
      <IconButton
        icon="content-copy"
        color="neutral"
        label={t('common.copyText')}
        onPress={() => copyText(location)}
      />
    </Row>
  );
}

function SeriesCaption({ series }: { series: SeriesSummary }) {
  const { t } = useTranslation();
  const end = series.lastDate && t('series.until', { date: formatShortDate(series.lastDate) });
  return <Caption>{joinDetails(formatFrequency(series), end)}</Caption>;
}

export function EventFacts({ event }: { event: EventDetail }) {
  return (
    <RowGroup>
      {listScheduleLines(event).map(({ date, time }, index) => (
        <ListRow
          key={date}
          leading={<IconTile icon="clock-outline" tone="green" />}
          title={date}
          subtitle={time}
        >
          {index === 0 && event.series && <SeriesCaption series={event.series} />}
        </ListRow>
      ))}
      {event.location !== '' && <LocationRow location={event.location} />}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  location: { paddingVertical: 10, paddingStart: 16, paddingEnd: 8 },
});

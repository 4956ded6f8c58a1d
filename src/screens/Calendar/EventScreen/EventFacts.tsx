import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { EventDetail } from '../../../api/schema';
import { IconButton } from '../../../components/buttons/IconButton';
import { IconTile } from '../../../components/graphics/Tile';
import { RowGroup } from '../../../components/layout/Card';
import { Row } from '../../../components/layout/Flex';
import { ListRow } from '../../../components/layout/ListRow';
import { UserText } from '../../../components/text/UserText';
import { listScheduleLines } from '../../../i18n/formatEvents';
import { copyText } from '../../../utils/clipboard';

function LocationRow({ location }: { location: string }) {
  const { t } = useTranslation();
  return (
    <Row style={styles.location}>
      <IconTile icon="map-marker-outline" tone="green" />
      <UserText hasLinks fill variant="label">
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

export function EventFacts({ event }: { event: EventDetail }) {
  return (
    <RowGroup>
      {listScheduleLines(event).map(({ date, time }) => (
        <ListRow
          key={date}
          leading={<IconTile icon="clock-outline" tone="green" />}
          title={date}
          subtitle={time}
        />
      ))}
      {event.location !== '' && <LocationRow location={event.location} />}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  location: { paddingVertical: 10, paddingStart: 16, paddingEnd: 8 },
});

import { useTranslation } from 'react-i18next';
import type { Addendum } from '../../../api/schema';
import { Icon } from '../../../components/graphics/Icon';
import { Card } from '../../../components/layout/Card';
import { Row } from '../../../components/layout/Flex';
import { AppText, Caption } from '../../../components/text/AppText';
import { UserText } from '../../../components/text/UserText';
import { formatDateTime } from '../../../i18n/formatDates';
import { formatUserName } from '../../../i18n/formatNames';
import { joinDetails } from '../../../i18n/joinDetails';

export function AddendumCard({ addendum }: { addendum: Addendum }) {
  const { t } = useTranslation();
  return (
    <Card gap={6}>
      <Row gap={6}>
        <Icon name="note-plus-outline" color="amber" size={18} />
        <AppText variant="label" color="amber">
          {t('addenda.title')}
        </AppText>
      </Row>
      <UserText hasLinks>{addendum.text}</UserText>
      <Caption>
        {joinDetails(formatUserName(addendum.author), formatDateTime(addendum.publishedAt))}
      </Caption>
    </Card>
  );
}

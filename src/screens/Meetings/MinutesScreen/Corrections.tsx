import { useTranslation } from 'react-i18next';
import type { Minutes } from '../../../api/schema';
import { Button } from '../../../components/buttons/Button';
import { Card } from '../../../components/layout/Card';
import { Notice } from '../../../components/states/Notice';
import { Caption } from '../../../components/text/AppText';
import { UserText } from '../../../components/text/UserText';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { formatDateTime } from '../../../i18n/formatDates';
import { formatUserName } from '../../../i18n/formatNames';
import { joinDetails } from '../../../i18n/joinDetails';

export function Corrections({ minutes }: { minutes: Minutes }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <>
      {minutes.corrections.map(({ id, text, author, publishedAt }) => (
        <Card key={id} gap={4}>
          <Caption variant="captionStrong" color="amber">
            {joinDetails(
              t('minutes.correction'),
              formatDateTime(publishedAt),
              formatUserName(author),
            )}
          </Caption>
          <UserText hasLinks selectable>
            {text}
          </UserText>
        </Card>
      ))}
      <Notice icon="history" tone="blue" message={t('minutes.finalNotice')} />
      {minutes.canManage && (
        <Button
          variant="text"
          icon="plus"
          label={t('minutes.addCorrection')}
          onPress={() => navigation.navigate('MinutesCorrection', { meetingId: minutes.id })}
        />
      )}
    </>
  );
}

import { useTranslation } from 'react-i18next';
import type { PollDetail } from '../../../api/schema';
import { Button } from '../../../components/buttons/Button';
import { TextLink } from '../../../components/buttons/TextLink';
import { Card } from '../../../components/layout/Card';
import { SpreadRow } from '../../../components/layout/Flex';
import { AppText, Caption } from '../../../components/text/AppText';
import { UserText } from '../../../components/text/UserText';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { formatShortDate } from '../../../i18n/formatDates';
import { formatUserName } from '../../../i18n/formatNames';
import { joinDetails } from '../../../i18n/joinDetails';

export function OutcomeCard({ poll }: { poll: PollDetail }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { outcome, canManage } = poll;
  const openEditor = () => navigation.navigate('PollOutcome', { pollId: poll.id });

  if (!outcome) {
    return (
      canManage && (
        <Button
          variant="tonal"
          icon="pencil-outline"
          label={t('results.addOutcome')}
          onPress={openEditor}
        />
      )
    );
  }
  return (
    <Card gap={6}>
      <SpreadRow>
        <AppText variant="label">{t('results.outcome')}</AppText>
        {canManage && <TextLink label={t('common.edit')} onPress={openEditor} />}
      </SpreadRow>
      <UserText hasLinks>{outcome.text}</UserText>
      <Caption>
        {joinDetails(formatUserName(outcome.author), formatShortDate(outcome.publishedAt))}
      </Caption>
    </Card>
  );
}

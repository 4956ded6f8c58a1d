import { useTranslation } from 'react-i18next';
import type { MeetingVote } from '../../../api/schema';
import { Card } from '../../../components/layout/Card';
import { Caption } from '../../../components/text/AppText';
import { FormattedText } from '../../../components/text/FormattedText';
import { UserText } from '../../../components/text/UserText';

export function PreviousWording({ meetingVote }: { meetingVote: MeetingVote }) {
  const { t } = useTranslation();
  const { previousWording, motionId } = meetingVote;

  if (!previousWording) return null;
  return (
    <Card gap={4}>
      <Caption variant="captionStrong" color="amber">
        {motionId ? t('amendments.replaces') : t('amendments.firstWording')}
      </Caption>
      <UserText>{previousWording.question}</UserText>
      {previousWording.description !== '' && (
        <FormattedText variant="caption" color="neutral" format={previousWording.textFormat}>
          {previousWording.description}
        </FormattedText>
      )}
    </Card>
  );
}

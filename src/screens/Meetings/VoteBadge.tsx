import { useTranslation } from 'react-i18next';
import type { VoteSummary } from '../../api/schema';
import { Badge } from '../../components/graphics/Badge';
import { describeCancellation } from '../Polls/turnout';

export function VoteBadge({ vote }: { vote: VoteSummary }) {
  const { t } = useTranslation();
  switch (vote.status) {
    case 'draft':
      return null;
    case 'open':
      return <Badge icon="vote-outline" label={t('meetingVotes.voting')} />;
    case 'counting':
      return <Badge tone="amber" icon="timer-sand" label={t('paperCount.status')} />;
    case 'cancelled':
      return <Badge tone="neutral" label={describeCancellation(vote)} />;
    case 'closed':
      if (vote.quorumReached === false) return <Badge tone="amber" label={t('results.noQuorum')} />;
      if (vote.passed === null) return <Badge tone="blue" label={t('meetingVotes.counted')} />;
      if (vote.passed) return <Badge tone="green" label={t('results.passed')} />;
      return <Badge tone="red" label={t('results.notPassed')} />;
  }
}

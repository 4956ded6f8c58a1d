import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../../components/states/EmptyState';

export function NoVotesState() {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="vote-outline"
      tone="neutral"
      title={t('results.noVotes')}
      message={t('results.noVotesMessage')}
    />
  );
}

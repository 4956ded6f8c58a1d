import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { Button } from '../buttons/Button';
import { EmptyState } from '../states/EmptyState';
import { PendingRequestList } from './PendingRequestList';

export function NoCommunityState() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <>
      <PendingRequestList />
      <EmptyState
        icon="account-group"
        tone="primary"
        title={t('communities.emptyTitle')}
        message={t('communities.emptyMessage')}
      >
        <Button
          label={t('communities.joinOrCreate')}
          onPress={() => navigation.navigate('JoinOrCreate')}
        />
      </EmptyState>
    </>
  );
}

import { useTranslation } from 'react-i18next';
import { useAction } from '../../hooks/useAction';
import { describeFailure, type FailureCode } from '../../utils/errors';
import { Button } from '../buttons/Button';
import { EmptyState } from './EmptyState';

type ErrorStateProps = { failureCode: FailureCode; onRetry(): unknown };

export function ErrorState({ failureCode, onRetry }: ErrorStateProps) {
  const { t } = useTranslation();
  const retry = useAction(async () => onRetry());
  const retryButton = (
    <Button
      variant="tonal"
      icon="refresh"
      label={t('common.retry')}
      isBusy={retry.isBusy}
      onPress={retry.run}
    />
  );

  switch (failureCode) {
    case 'not_found':
    case 'forbidden':
      return (
        <EmptyState
          icon="eye-off-outline"
          tone="neutral"
          title={t('states.goneTitle')}
          message={t('states.goneMessage')}
        />
      );
    case 'offline':
      return (
        <EmptyState
          icon="cloud-off-outline"
          tone="amber"
          title={t('states.offlineTitle')}
          message={t('states.offlineMessage')}
        >
          {retryButton}
        </EmptyState>
      );
    default:
      return (
        <EmptyState
          icon="alert-outline"
          tone="red"
          title={t('states.errorTitle')}
          message={describeFailure(failureCode)}
        >
          {retryButton}
        </EmptyState>
      );
  }
}

import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/buttons/Button';
import { EmptyState } from '../../../components/states/EmptyState';
import type { QueryProgress } from '../../../components/states/QueryFallback';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { describeError, getFailureCode, isServerUnavailable } from '../../../utils/errors';
import { replaceScreen } from '../../../utils/navigation';
import { useSpreadsheetPicker } from '../useSpreadsheetPicker';

type PreviewFailureProps = { communityId: string; query: QueryProgress };

/** Without an error in `query`, the file is empty. */
export function PreviewFailure({ communityId, query }: PreviewFailureProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const pickSpreadsheet = useSpreadsheetPicker((file) =>
    replaceScreen(navigation, 'RosterImport', { communityId, file }),
  );

  return (
    <EmptyState
      icon="table-alert"
      tone="red"
      title={t('rosterImport.failedTitle')}
      message={query.error ? describeError(query.error) : t('rosterImport.emptyFile')}
    >
      {isServerUnavailable(getFailureCode(query.error)) ? (
        <Button
          variant="tonal"
          label={t('common.retry')}
          isBusy={query.isFetching}
          onPress={query.refetch}
        />
      ) : (
        <Button
          variant="tonal"
          label={t('rosterImport.chooseAnother')}
          isBusy={pickSpreadsheet.isBusy}
          onPress={pickSpreadsheet.run}
        />
      )}
    </EmptyState>
  );
}

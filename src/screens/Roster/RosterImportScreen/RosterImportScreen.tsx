import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  type ImportOptions,
  useImportRosterMutation,
  usePreviewRosterImportQuery,
} from '../../../api/roster';
import type { ImportProblem } from '../../../api/schema';
import { Button } from '../../../components/buttons/Button';
import { Header } from '../../../components/layout/Header';
import { Screen } from '../../../components/layout/Screen';
import { ScrollBody } from '../../../components/layout/ScrollBody';
import { Notice } from '../../../components/states/Notice';
import { PagedList } from '../../../components/states/PagedList';
import { FallbackScreen } from '../../../components/states/QueryFallback';
import { Caption } from '../../../components/text/AppText';
import type { ScreenProps } from '../../../constants/routes';
import { useAction } from '../../../hooks/useAction';
import { showSuccessToast } from '../../../utils/feedback';
import { closeScreen } from '../../../utils/navigation';
import { isolateDirection } from '../../../utils/text';
import { PreviewFailure } from './PreviewFailure';
import { PreviewHeader } from './PreviewHeader';

function ProblemNotice({ rowNumber, code, value }: ImportProblem) {
  const { t } = useTranslation();
  return (
    <Notice
      icon="alert-outline"
      tone={code === 'unknown_language' ? 'amber' : 'red'}
      message={t(`rosterImport.problems.${code}`, { rowNumber, value: isolateDirection(value) })}
    />
  );
}

export function RosterImportScreen({ route, navigation }: ScreenProps<'RosterImport'>) {
  const { t } = useTranslation();
  const [options, setOptions] = useState<ImportOptions>({});
  const upload = { ...route.params, ...options };
  const query = usePreviewRosterImportQuery(upload);
  const [importRoster] = useImportRosterMutation();
  const submit = useAction(async () => {
    const { createdCount } = await importRoster(upload).unwrap();
    showSuccessToast(
      createdCount > 0 ? t('rosterImport.done', { count: createdCount }) : t('common.saved'),
    );
    closeScreen(navigation);
  });
  const title = t('rosterImport.title', { name: route.params.file.name });
  const preview = query.data;

  if (query.error || preview?.columns.length === 0) {
    return (
      <Screen header={<Header title={title} />}>
        <ScrollBody>
          <PreviewFailure communityId={route.params.communityId} query={query} />
        </ScrollBody>
      </Screen>
    );
  }
  if (!preview) return <FallbackScreen title={title} query={query} skeleton="rows" />;

  const footer = (
    <>
      <Caption align="center">{t('rosterImport.assurance')}</Caption>
      <Button
        label={t('rosterImport.submit', { count: preview.entries.length })}
        isDisabled={query.isFetching || preview.entries.length === 0}
        isBusy={query.isFetching || submit.isBusy}
        onPress={submit.run}
      />
    </>
  );

  return (
    <Screen header={<Header title={title} />} footer={footer}>
      <PagedList
        layout="cards"
        query={{ ...query, currentData: preview, hasNextPage: false, fetchNextPage: query.refetch }}
        items={preview.problems}
        getKey={({ rowNumber, code }) => `${rowNumber}/${code}`}
        renderItem={(problem) => <ProblemNotice {...problem} />}
        header={<PreviewHeader preview={preview} options={options} onChange={setOptions} />}
        empty={null}
      />
    </Screen>
  );
}

import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { LIMITS } from '../../api/limits';
import { useCreateAppealMutation, useListOwnActionsInfiniteQuery } from '../../api/moderation';
import { flattenPages } from '../../api/paging';
import type { ActionResponse } from '../../api/schema';
import { EditorScreen } from '../../components/forms/EditorScreen';
import { FormTextField } from '../../components/forms/FormFields';
import { Card } from '../../components/layout/Card';
import { FallbackScreen } from '../../components/states/QueryFallback';
import type { ScreenProps } from '../../constants/routes';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useDraftForm } from '../../hooks/useDraftForm';
import { getFailureCode } from '../../utils/errors';
import { isUnchangedRetry } from '../../utils/merge';
import { closeScreen } from '../../utils/navigation';
import { buildTextSchema } from '../../utils/validation';
import { ActionSummary } from './ActionCard';

const SCHEMA = z.object({ text: buildTextSchema(LIMITS.AppealCreate.text) });

function AppealForm({ action }: { action: ActionResponse }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const [createAppeal] = useCreateAppealMutation();
  const form = useDraftForm({
    draftKey: `appeal:${action.id}`,
    schema: SCHEMA,
    defaultValues: { text: '' },
    async onSubmit(values, history) {
      const { error } = await createAppeal({ actionId: action.id, ...values });
      const isRepeat =
        getFailureCode(error) === 'already_appealed' && isUnchangedRetry({ ...history, values });
      if (error && !isRepeat) throw error;
      closeScreen(navigation);
    },
  });

  return (
    <EditorScreen title={t('appeals.appeal')} submitLabel={t('appeals.send')} form={form}>
      <Card>
        <ActionSummary action={action} />
      </Card>
      <FormTextField
        control={form.control}
        name="text"
        label={t('appeals.text')}
        hint={t('appeals.textHint')}
        multiline
      />
    </EditorScreen>
  );
}

export function AppealScreen({ route }: ScreenProps<'Appeal'>) {
  const query = useListOwnActionsInfiniteQuery({ refId: route.params.actionId });
  const [action] = flattenPages(query.currentData);
  if (action) return <AppealForm action={action} />;

  const error = query.currentData ? { failureCode: 'not_found' } : query.error;
  return <FallbackScreen query={{ ...query, error }} />;
}

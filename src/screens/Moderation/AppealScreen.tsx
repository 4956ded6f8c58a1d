import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { LIMITS } from '../../api/limits';
import { useCreateAppealMutation, useListOwnActionsInfiniteQuery } from '../../api/moderation';
import { flattenPages } from '../../api/paging';
import type { ActionResponse } from '../../api/schema';
import { EditorScreen } from '../../components/forms/EditorScreen';
import { FormTextField } from '../../components/forms/FormFields';
import { Card } from '../../components/layout/Card';
import { Notice } from '../../components/states/Notice';
import { FallbackScreen } from '../../components/states/QueryFallback';
import type { ScreenProps } from '../../constants/routes';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useDraftForm } from '../../hooks/useDraftForm';
import { useAppStore } from '../../hooks/useStore';
import { selectDraft } from '../../reducers/drafts';
import { closeScreen } from '../../utils/navigation';
import { buildTextSchema } from '../../utils/validation';
import { ActionSummary } from './ActionCard';
import { checkSubmission } from './checkSubmission';

const SCHEMA = z.object({ text: buildTextSchema(LIMITS.AppealCreate.text) });

/** An action and its replacement share one draft. */
function useAppealDraftKey({ id, action, communityId, targetId }: ActionResponse): string {
  const store = useAppStore();
  const [draftKey] = useState(() => {
    // Version 0.1.0 stored a draft per action.
    if (selectDraft(store.getState(), `appeal:${id}`)) return `appeal:${id}`;
    return `appeal:${communityId}:${action === 'hide' ? targetId : action}`;
  });
  return draftKey;
}

function AppealForm({ action }: { action: ActionResponse }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const [createAppeal] = useCreateAppealMutation();
  const form = useDraftForm({
    draftKey: useAppealDraftKey(action),
    schema: SCHEMA,
    defaultValues: { text: '' },
    async onSubmit(values, history) {
      const { error } = await createAppeal({ actionId: action.id, ...values });
      if (!checkSubmission(error, { ...history, values })) return 'cancelled';
      return closeScreen(navigation);
    },
  });
  const hasEnded = !action.canAppeal && !action.appeal;

  return (
    <EditorScreen
      title={t('appeals.appeal')}
      submitLabel={t('appeals.send')}
      isSubmitDisabled={hasEnded}
      form={form}
    >
      {hasEnded && (
        <Notice icon="check-circle-outline" tone="green" message={t('appeals.decisionEnded')} />
      )}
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
  // A replacement precedes the action that the route names.
  const [action] = flattenPages(query.currentData);
  if (action) return <AppealForm action={action} />;

  const error = query.currentData ? { failureCode: 'not_found' } : query.error;
  return <FallbackScreen query={{ ...query, error }} />;
}

import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { LIMITS } from '../../api/limits';
import { useGetPollQuery, usePublishAddendumMutation } from '../../api/polls';
import { EditorScreen } from '../../components/forms/EditorScreen';
import { FormTextField } from '../../components/forms/FormFields';
import { Notice } from '../../components/states/Notice';
import { UserText } from '../../components/text/UserText';
import type { ScreenProps } from '../../constants/routes';
import { useDraftForm } from '../../hooks/useDraftForm';
import { getFailureCode } from '../../utils/errors';
import { closeScreen } from '../../utils/navigation';
import { buildTextSchema } from '../../utils/validation';

const SCHEMA = z.object({ text: buildTextSchema(LIMITS.AddendumCreate.text) });

export function PollAddendumScreen({ route, navigation }: ScreenProps<'PollAddendum'>) {
  const { t } = useTranslation();
  const { pollId } = route.params;
  const { currentData: poll } = useGetPollQuery(pollId);
  const [publishAddendum] = usePublishAddendumMutation();
  const form = useDraftForm({
    draftKey: `addendum:${pollId}`,
    schema: SCHEMA,
    defaultValues: { text: '' },
    async onSubmit({ text }, { requestId }): Promise<void> {
      try {
        await publishAddendum({ pollId, id: requestId, text }).unwrap();
      } catch (error) {
        // An addendum cannot be corrected, so the changed text can only become another one.
        if (getFailureCode(error) === 'addendum_published') form.renewRequestId();
        throw error;
      }
      closeScreen(navigation);
    },
  });

  return (
    <EditorScreen title={t('addenda.title')} submitLabel={t('common.publish')} form={form}>
      {poll && <UserText variant="headline">{poll.question}</UserText>}
      <FormTextField
        control={form.control}
        name="text"
        label={t('common.message')}
        multiline
        autoFocus
      />
      <Notice icon="information-outline" tone="blue" message={t('addenda.explanation')} />
    </EditorScreen>
  );
}

import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { LIMITS } from '../../api/limits';
import { useGetPollQuery, usePublishOutcomeMutation } from '../../api/polls';
import { EditorScreen } from '../../components/forms/EditorScreen';
import { FormSwitch, FormTextField } from '../../components/forms/FormFields';
import { RowGroup } from '../../components/layout/Card';
import { UserText } from '../../components/text/UserText';
import type { ScreenProps } from '../../constants/routes';
import { useDraftForm } from '../../hooks/useDraftForm';
import { closeScreen } from '../../utils/navigation';
import { buildTextSchema } from '../../utils/validation';

const SCHEMA = z.object({
  text: buildTextSchema(LIMITS.OutcomeRequest.text),
  notifyAgain: z.boolean(),
});

export function PollOutcomeScreen({ route, navigation }: ScreenProps<'PollOutcome'>) {
  const { t } = useTranslation();
  const { pollId, text } = route.params;
  const { currentData: poll } = useGetPollQuery(pollId);
  const [publishOutcome] = usePublishOutcomeMutation();
  const form = useDraftForm({
    draftKey: `outcome:${pollId}`,
    schema: SCHEMA,
    defaultValues: { text, notifyAgain: false },
    async onSubmit(values) {
      await publishOutcome({ id: pollId, ...values }).unwrap();
      closeScreen(navigation);
    },
  });

  return (
    <EditorScreen title={t('results.outcome')} submitLabel={t('common.publish')} form={form}>
      {poll && <UserText variant="headline">{poll.question}</UserText>}
      <FormTextField
        control={form.control}
        name="text"
        label={t('common.message')}
        hint={poll?.outcome ? undefined : t('results.outcomeHint')}
        multiline
        autoFocus
      />
      {poll?.outcome && (
        <RowGroup>
          <FormSwitch
            control={form.control}
            name="notifyAgain"
            label={t('results.notifyAgain')}
            hint={t('results.notifyAgainHint')}
          />
        </RowGroup>
      )}
    </EditorScreen>
  );
}

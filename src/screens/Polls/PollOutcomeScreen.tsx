import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { LIMITS } from '../../api/limits';
import { useGetPollQuery, useLazyGetPollQuery, usePublishOutcomeMutation } from '../../api/polls';
import type { PollDetail } from '../../api/schema';
import { EditorScreen } from '../../components/forms/EditorScreen';
import { FormSwitch, FormTextField } from '../../components/forms/FormFields';
import { RowGroup } from '../../components/layout/Card';
import { FallbackScreen } from '../../components/states/QueryFallback';
import { UserText } from '../../components/text/UserText';
import type { ScreenProps } from '../../constants/routes';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useEditForm } from '../../hooks/useEditForm';
import { closeScreen } from '../../utils/navigation';
import { buildTextSchema } from '../../utils/validation';

const SCHEMA = z.object({
  text: buildTextSchema(LIMITS.OutcomeRequest.text),
  notifyAgain: z.boolean(),
});

function OutcomeForm({ poll }: { poll: PollDetail }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const [getPoll] = useLazyGetPollQuery();
  const [publishOutcome] = usePublishOutcomeMutation();
  const form = useEditForm({
    draftKey: `outcome:${poll.id}`,
    resource: {
      schema: SCHEMA,
      mergeFields: {
        text: { label: t('results.outcome'), formatValue: ({ text }) => text },
        notifyAgain: null,
      },
      buildValues: ({ outcome }) => ({ text: outcome?.text ?? '', notifyAgain: false }),
      fetchItem: (id) => getPoll(id).unwrap(),
      updateItem: ({ id, version }, values) =>
        publishOutcome({ id, expectedVersion: version, ...values }).unwrap(),
    },
    item: poll,
    onSaved: () => closeScreen(navigation),
  });

  return (
    <EditorScreen title={t('results.outcome')} submitLabel={t('common.publish')} form={form}>
      <UserText variant="headline">{poll.question}</UserText>
      <FormTextField
        control={form.control}
        name="text"
        label={t('common.message')}
        hint={poll.outcome ? undefined : t('results.outcomeHint')}
        multiline
        autoFocus
      />
      {poll.outcome && (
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

export function PollOutcomeScreen({ route }: ScreenProps<'PollOutcome'>) {
  const query = useGetPollQuery(route.params.pollId);
  if (!query.currentData) return <FallbackScreen query={query} />;
  return <OutcomeForm poll={query.currentData} />;
}

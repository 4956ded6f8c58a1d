import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useCreateAmendmentMutation } from '../../api/meetingVotes';
import { useGetPollQuery } from '../../api/polls';
import type { PollDetail } from '../../api/schema';
import { EditorScreen } from '../../components/forms/EditorScreen';
import { FormTextField } from '../../components/forms/FormFields';
import { Notice } from '../../components/states/Notice';
import { FallbackScreen } from '../../components/states/QueryFallback';
import type { ScreenProps } from '../../constants/routes';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useCreateForm } from '../../hooks/useCreateForm';
import { closeScreen } from '../../utils/navigation';
import { NEW_TEXT_VALUES } from '../../utils/translationValues';
import type { PollValues } from '../Polls/editor/pollValues';
import { convertToPollValues } from '../Polls/PollEditorScreen/convertToPollValues';
import { usePollResource } from '../Polls/PollEditorScreen/usePollResource';

/** The form has all of a poll's values, so that a corrected retry is an ordinary edit. */
function AmendmentEditor({ motion }: { motion: PollDetail }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const [createAmendment] = useCreateAmendmentMutation();
  const motionValues = convertToPollValues(motion);
  const form = useCreateForm<PollValues, PollDetail>({
    draftKey: `poll:${motion.communityId}:amendment:${motion.id}`,
    resource: {
      ...usePollResource(),
      createItem: (id, { question, description }) =>
        createAmendment({ id, motionId: motion.id, question, description }).unwrap(),
    },
    defaultValues: {
      ...motionValues,
      ...NEW_TEXT_VALUES,
      textFormat: motion.textFormat,
      kind: 'yes_no_abstain',
      threshold: 'majority',
      thresholdBase: 'votes_cast',
    },
    onCreated: () => closeScreen(navigation),
  });
  const [question, description] = useWatch({
    control: form.control,
    name: ['question', 'description'],
  });
  const isUnchanged =
    question === motionValues.question && description === motionValues.description;

  return (
    <EditorScreen
      title={t('amendments.add')}
      submitLabel={t('common.save')}
      isSubmitDisabled={isUnchanged}
      form={form}
    >
      <Notice icon="information-outline" tone="blue" message={t('amendments.explanation')} />
      <FormTextField
        control={form.control}
        name="question"
        label={t('amendments.wording')}
        multiline
        autoFocus
      />
      <FormTextField
        control={form.control}
        name="description"
        label={t('common.optionalDescription')}
        multiline
      />
    </EditorScreen>
  );
}

export function AmendmentEditorScreen({ route }: ScreenProps<'AmendmentEditor'>) {
  const query = useGetPollQuery(route.params.motionId);
  const motion = query.currentData;
  // A stored response can hold the wording from before an earlier amendment.
  return motion ? (
    <AmendmentEditor key={motion.revision} motion={motion} />
  ) : (
    <FallbackScreen query={query} />
  );
}

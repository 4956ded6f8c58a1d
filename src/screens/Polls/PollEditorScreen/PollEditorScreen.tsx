import { type ComponentType, useState } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useCreatePollMutation, useUpdatePollMutation } from '../../../api/polls';
import type { PollDetail } from '../../../api/schema';
import { Button } from '../../../components/buttons/Button';
import { DraftNotice, EditorScreen } from '../../../components/forms/EditorScreen';
import { FormDateTimeField, FormTextField } from '../../../components/forms/FormFields';
import { Row } from '../../../components/layout/Flex';
import { Header } from '../../../components/layout/Header';
import { Screen } from '../../../components/layout/Screen';
import { ScrollBody } from '../../../components/layout/ScrollBody';
import { Notice } from '../../../components/states/Notice';
import { Caption } from '../../../components/text/AppText';
import type { ScreenProps } from '../../../constants/routes';
import { type DraftControls, useDraftForm } from '../../../hooks/useDraftForm';
import { useHardwareBack } from '../../../hooks/useHardwareBack';
import { GAP } from '../../../theme/metrics';
import { buildPollContent } from './buildPollContent';
import { KindStep } from './KindStep';
import { POLL_SCHEMA } from './pollSchema';
import { buildNewPollValues, convertToPollValues, type PollValues } from './pollValues';
import { QuestionStep } from './QuestionStep';
import { RulesStep } from './RulesStep';

export type PollStepProps = { form: UseFormReturn<PollValues> & DraftControls; poll?: PollDetail };

const STEPS: { Fields: ComponentType<PollStepProps>; validatedNames: (keyof PollValues)[] }[] = [
  { Fields: KindStep, validatedNames: ['kind'] },
  {
    Fields: QuestionStep,
    validatedNames: [
      'question',
      'description',
      'options',
      'slots',
      'maxChoices',
      'budgetTotal',
      'unit',
      'minimum',
      'maximum',
    ],
  },
  { Fields: RulesStep, validatedNames: [] },
];

function SteppedEditor({ form, poll }: PollStepProps) {
  const { t } = useTranslation();
  const [stepIndex, setStepIndex] = useState(poll ? 1 : 0);
  const step = STEPS[stepIndex];
  const showPreviousStep = stepIndex > 0 ? () => setStepIndex(stepIndex - 1) : undefined;
  useHardwareBack(showPreviousStep);

  async function showNextStep() {
    if (await form.trigger(step?.validatedNames, { shouldFocus: true })) {
      setStepIndex(stepIndex + 1);
    }
  }

  const header = (
    <Header isEditor title={poll ? t('polls.edit') : t('polls.new')}>
      <Caption style={styles.progress}>
        {t('pollEditor.step', { step: stepIndex + 1, total: STEPS.length })}
      </Caption>
    </Header>
  );
  const footer = (
    <Row gap={8}>
      {showPreviousStep && (
        <Button variant="tonal" label={t('common.back')} onPress={showPreviousStep} />
      )}
      {stepIndex < STEPS.length - 1 ? (
        <Button fill label={t('common.next')} onPress={showNextStep} />
      ) : (
        <Button
          fill
          label={poll ? t('common.save') : t('common.publish')}
          isBusy={form.submit.isBusy}
          onPress={form.submit.run}
        />
      )}
    </Row>
  );

  return (
    <Screen header={header} footer={footer}>
      <ScrollBody key={stepIndex}>
        {stepIndex < STEPS.length - 1 && <DraftNotice form={form} />}
        {step && <step.Fields form={form} poll={poll} />}
      </ScrollBody>
    </Screen>
  );
}

function LockedEditor({ form }: PollStepProps) {
  const { t } = useTranslation();
  return (
    <EditorScreen title={t('polls.edit')} submitLabel={t('common.save')} form={form}>
      <Notice icon="lock-outline" tone="amber" message={t('errors.poll_locked')} />
      <FormTextField
        control={form.control}
        name="description"
        label={t('common.optionalDescription')}
        multiline
      />
      <FormDateTimeField
        control={form.control}
        name="closesAt"
        mode="datetime"
        label={t('pollEditor.closesAt')}
      />
    </EditorScreen>
  );
}

export function PollEditorScreen({ route, navigation }: ScreenProps<'PollEditor'>) {
  const { communityId, poll } = route.params;
  const [createPoll] = useCreatePollMutation();
  const [updatePoll] = useUpdatePollMutation();
  const isLocked = poll !== undefined && poll.ballotCount > 0;

  const form = useDraftForm({
    draftKey: `poll:${poll?.id ?? communityId}`,
    schema: POLL_SCHEMA,
    defaultValues: poll ? convertToPollValues(poll) : buildNewPollValues(communityId),
    async onSubmit(values, id) {
      if (poll) {
        const content = isLocked
          ? { ...poll, opensAt: null, description: values.description, closesAt: values.closesAt }
          : buildPollContent(values);
        await updatePoll({ ...content, id: poll.id }).unwrap();
        navigation.goBack();
      } else {
        await createPoll({
          id,
          communityId: values.communityId,
          ...buildPollContent(values),
        }).unwrap();
        navigation.replace('Poll', { pollId: id });
      }
    },
  });

  return isLocked ? <LockedEditor form={form} /> : <SteppedEditor form={form} poll={poll} />;
}

const styles = StyleSheet.create({
  progress: { marginEnd: GAP },
});

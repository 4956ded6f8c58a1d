import { type ComponentType, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../../components/buttons/Button';
import { ConflictSheet } from '../../../components/forms/ConflictSheet';
import { DraftNotice } from '../../../components/forms/EditorScreen';
import { Row } from '../../../components/layout/Flex';
import { Header } from '../../../components/layout/Header';
import { Screen } from '../../../components/layout/Screen';
import { ScrollBody } from '../../../components/layout/ScrollBody';
import { Caption } from '../../../components/text/AppText';
import { TranslationTabs } from '../../../components/translations/TranslationTabs';
import { usePublishLabel } from '../../../components/translations/usePublishLabel';
import { useHardwareBack } from '../../../hooks/useHardwareBack';
import { GAP } from '../../../theme/metrics';
import { type PollValues, QUESTION_FIELD_NAMES } from '../editor/pollValues';
import { getPollWording } from './buildPollContent';
import { KindStep } from './KindStep';
import { listPollTextFields } from './pollTranslations';
import { QuestionStep } from './QuestionStep';
import { RulesStep } from './RulesStep';
import { RunoffNotice } from './RunoffNotice';
import type { PollStepProps, SteppedFormProps } from './stepProps';

const STEPS: { Fields: ComponentType<PollStepProps>; validatedNames: (keyof PollValues)[] }[] = [
  { Fields: KindStep, validatedNames: ['kind'] },
  { Fields: QuestionStep, validatedNames: QUESTION_FIELD_NAMES },
  { Fields: RulesStep, validatedNames: [] },
];

export function SteppedForm({ form, poll, tiedPoll }: SteppedFormProps) {
  const { t } = useTranslation();
  const { getFieldState, subscribe, trigger } = form;
  const [stepIndex, setStepIndex] = useState(form.getValues('question') ? 1 : 0);
  const publishLabel = usePublishLabel(form.control);
  const step = STEPS[stepIndex];
  const showPreviousStep = stepIndex > 0 ? () => setStepIndex(stepIndex - 1) : undefined;
  useHardwareBack(showPreviousStep);

  // react-hook-form revalidates on change only after a submit, and Next is not one.
  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback() {
          const invalidNames = step?.validatedNames.filter((name) => getFieldState(name).invalid);
          if (invalidNames?.length) void trigger(invalidNames);
        },
      }),
    [getFieldState, step, subscribe, trigger],
  );

  async function showNextStep() {
    if (await trigger(step?.validatedNames, { shouldFocus: true })) {
      setStepIndex(stepIndex + 1);
    }
  }

  const fields = step && (
    <step.Fields form={form} poll={poll} tiedPoll={tiedPoll} onComplete={showNextStep} />
  );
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
          label={poll ? t('common.save') : publishLabel}
          isBusy={form.submit.isBusy}
          onPress={form.submit.run}
        />
      )}
    </Row>
  );

  return (
    <Screen header={header} footer={footer}>
      <ScrollBody key={stepIndex}>
        {tiedPoll?.runoffId && !form.detachFromPublished && (
          <RunoffNotice runoffId={tiedPoll.runoffId} />
        )}
        {stepIndex < STEPS.length - 1 && <DraftNotice form={form} />}
        {stepIndex === 0 ? (
          fields
        ) : (
          <TranslationTabs
            form={form}
            listFields={(values) => listPollTextFields(getPollWording(values))}
          >
            {fields}
          </TranslationTabs>
        )}
      </ScrollBody>
      {form.conflictChoice && <ConflictSheet {...form.conflictChoice} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  progress: { marginEnd: GAP },
});

import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { LIMITS } from '../../api/limits';
import { useCreateReportMutation } from '../../api/moderation';
import { EditorScreen } from '../../components/forms/EditorScreen';
import { FormTextField } from '../../components/forms/FormFields';
import { Notice } from '../../components/states/Notice';
import type { ScreenProps } from '../../constants/routes';
import { useDraftForm } from '../../hooks/useDraftForm';
import { showSuccessToast } from '../../utils/feedback';
import { closeScreen } from '../../utils/navigation';
import { buildTextSchema } from '../../utils/validation';
import { checkSubmission } from './checkSubmission';
import { ReasonList, REASONS } from './ReasonList';

const SCHEMA = z.object({
  reason: z.enum(REASONS),
  note: buildTextSchema(LIMITS.ReportCreate.note),
});

export function ReportScreen({ route, navigation }: ScreenProps<'Report'>) {
  const { t } = useTranslation();
  const [createReport] = useCreateReportMutation();
  const form = useDraftForm({
    draftKey: `report:${route.params.targetId}`,
    schema: SCHEMA,
    defaultValues: { note: '' },
    async onSubmit(values, history) {
      const { error } = await createReport({ ...route.params, ...values });
      if (!checkSubmission(error, { ...history, values })) return 'cancelled';
      showSuccessToast(t('reports.sent'));
      return closeScreen(navigation);
    },
  });
  const { value: reason, onChange: setReason } = useController({
    control: form.control,
    name: 'reason',
  }).field;

  return (
    <EditorScreen
      title={t('reports.report')}
      submitLabel={t('reports.send')}
      isSubmitDisabled={!reason}
      form={form}
    >
      <ReasonList value={reason} onChange={setReason} />
      <FormTextField control={form.control} name="note" label={t('reports.note')} multiline />
      <Notice icon="incognito" tone="blue" message={t('reports.anonymous')} />
    </EditorScreen>
  );
}

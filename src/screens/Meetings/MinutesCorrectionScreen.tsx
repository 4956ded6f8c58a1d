import { useTranslation } from 'react-i18next';
import { useAddCorrectionMutation } from '../../api/minutes';
import { EditorScreen } from '../../components/forms/EditorScreen';
import { FormTextField } from '../../components/forms/FormFields';
import { Notice } from '../../components/states/Notice';
import type { ScreenProps } from '../../constants/routes';
import { useAddendumForm } from '../../hooks/useAddendumForm';

export function MinutesCorrectionScreen({ route }: ScreenProps<'MinutesCorrection'>) {
  const { t } = useTranslation();
  const { meetingId } = route.params;
  const [addCorrection] = useAddCorrectionMutation();
  const form = useAddendumForm(`correction:${meetingId}`, (addendum) =>
    addCorrection({ meetingId, ...addendum }).unwrap(),
  );

  return (
    <EditorScreen title={t('minutes.addCorrection')} submitLabel={t('common.publish')} form={form}>
      <FormTextField
        control={form.control}
        name="text"
        label={t('minutes.correction')}
        multiline
        autoFocus
      />
      <Notice icon="history" tone="blue" message={t('minutes.finalNotice')} />
    </EditorScreen>
  );
}

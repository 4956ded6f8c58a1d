import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { LIMITS } from '../../api/limits';
import { useCreateAppealMutation } from '../../api/moderation';
import { EditorScreen } from '../../components/forms/EditorScreen';
import { FormTextField } from '../../components/forms/FormFields';
import { Card } from '../../components/layout/Card';
import type { ScreenProps } from '../../constants/routes';
import { useDraftForm } from '../../hooks/useDraftForm';
import { closeScreen } from '../../utils/navigation';
import { buildTextSchema } from '../../utils/validation';
import { ActionSummary } from './ActionCard';

const SCHEMA = z.object({ text: buildTextSchema(LIMITS.AppealCreate.text) });

export function AppealScreen({ route, navigation }: ScreenProps<'Appeal'>) {
  const { t } = useTranslation();
  const { action } = route.params;
  const [createAppeal] = useCreateAppealMutation();
  const form = useDraftForm({
    draftKey: `appeal:${action.id}`,
    schema: SCHEMA,
    defaultValues: { text: '' },
    async onSubmit({ text }) {
      await createAppeal({ actionId: action.id, text }).unwrap();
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

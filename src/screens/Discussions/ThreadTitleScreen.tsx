import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useEditThreadMutation, useGetThreadQuery } from '../../api/discussions';
import { LIMITS } from '../../api/limits';
import type { ThreadDetail } from '../../api/schema';
import { EditorScreen } from '../../components/forms/EditorScreen';
import { FormTextField } from '../../components/forms/FormFields';
import { FallbackScreen } from '../../components/states/QueryFallback';
import type { ScreenProps } from '../../constants/routes';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useDraftForm } from '../../hooks/useDraftForm';
import { closeScreen } from '../../utils/navigation';
import { buildTextSchema } from '../../utils/validation';

const SCHEMA = z.object({ title: buildTextSchema(LIMITS.ThreadUpdate.title) });

function TitleEditor({ thread }: { thread: ThreadDetail }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const [editThread] = useEditThreadMutation();
  const form = useDraftForm({
    draftKey: `threadTitle:${thread.id}`,
    schema: SCHEMA,
    defaultValues: { title: thread.title },
    async onSubmit({ title }) {
      await editThread({ id: thread.id, title }).unwrap();
      closeScreen(navigation);
    },
  });

  return (
    <EditorScreen title={t('discussions.editTitle')} submitLabel={t('common.save')} form={form}>
      <FormTextField control={form.control} name="title" label={t('common.title')} autoFocus />
    </EditorScreen>
  );
}

export function ThreadTitleScreen({ route }: ScreenProps<'ThreadTitle'>) {
  const { t } = useTranslation();
  const query = useGetThreadQuery(route.params.threadId);
  if (query.currentData) return <TitleEditor thread={query.currentData} />;
  return <FallbackScreen title={t('discussions.editTitle')} query={query} />;
}

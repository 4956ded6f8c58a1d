import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { useConfirmedAction } from '../../hooks/useConfirmedAction';
import type { DraftControls } from '../../hooks/useDraftForm';
import { Button } from '../buttons/Button';
import { Header } from '../layout/Header';
import { Screen } from '../layout/Screen';
import { ScrollBody } from '../layout/ScrollBody';
import { Notice } from '../states/Notice';
import { ConflictSheet } from './ConflictSheet';

type EditorScreenProps = PropsWithChildren<{
  title: string;
  submitLabel: string;
  form: DraftControls;
  isSubmitDisabled?: boolean;
}>;

export function DraftNotice({ form }: { form: DraftControls }) {
  const { t } = useTranslation();
  const confirmLabel = t('drafts.discard');
  const discard = useConfirmedAction(
    { title: t('drafts.discardTitle'), message: t('drafts.discardMessage'), confirmLabel },
    form.discardDraft,
  );

  if (form.detachFromPublished) {
    return (
      <Notice
        icon="check-circle-outline"
        tone="amber"
        message={t('drafts.published')}
        actionLabel={t('drafts.createAnother')}
        onAction={form.detachFromPublished}
      />
    );
  }
  if (!form.isRestored) return null;
  return (
    <Notice
      icon="history"
      tone="blue"
      message={t('drafts.restored')}
      actionLabel={confirmLabel}
      onAction={discard.run}
    />
  );
}

export function EditorScreen({
  title,
  submitLabel,
  form,
  isSubmitDisabled,
  children,
}: EditorScreenProps) {
  return (
    <Screen
      header={<Header isEditor title={title} />}
      footer={
        <Button
          label={submitLabel}
          isBusy={form.submit.isBusy}
          isDisabled={isSubmitDisabled}
          onPress={form.submit.run}
        />
      }
    >
      <ScrollBody>
        <DraftNotice form={form} />
        {children}
      </ScrollBody>
      {form.conflictChoice && <ConflictSheet {...form.conflictChoice} />}
    </Screen>
  );
}

import dayjs from 'dayjs';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useLazyGetPollQuery, useUpdatePollMutation } from '../../../api/polls';
import type { PollDetail } from '../../../api/schema';
import { TextLink } from '../../../components/buttons/TextLink';
import { EditorScreen } from '../../../components/forms/EditorScreen';
import { FormDateTimeField } from '../../../components/forms/FormFields';
import { MoreOptions } from '../../../components/forms/MoreOptions';
import { Card } from '../../../components/layout/Card';
import { Notice } from '../../../components/states/Notice';
import { Caption } from '../../../components/text/AppText';
import { UserText } from '../../../components/text/UserText';
import { AddTranslationRow } from '../../../components/translations/AddTranslationRow';
import { TranslationTabs } from '../../../components/translations/TranslationTabs';
import { useAction } from '../../../hooks/useAction';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useEditForm } from '../../../hooks/useEditForm';
import { useAppStore } from '../../../hooks/useStore';
import { i18n } from '../../../i18n';
import { LANGUAGES } from '../../../i18n/languages';
import { selectDraft } from '../../../reducers/drafts';
import { copyText } from '../../../utils/clipboard';
import { closeScreen, replaceScreen } from '../../../utils/navigation';
import {
  buildTranslationMergeFields,
  checkTranslations,
  restoreOriginal,
  TEXT_SCHEMA_FIELDS,
} from '../../../utils/translationValues';
import type { PollValues } from '../editor/pollValues';
import { buildClosingTimeField } from './pollMergeFields';
import { buildPollTextContent, listPollTextFields, readPollTextValues } from './pollTranslations';

type LockedEditorProps = { poll: PollDetail; draftKey: string };

function buildSchema(poll: PollDetail) {
  return z
    .object({
      communityId: z.string(),
      ...TEXT_SCHEMA_FIELDS,
      closesAt: z
        .string()
        .refine(
          (closesAt) => !dayjs(closesAt).isBefore(poll.closesAt),
          i18n.t('errors.invalid_schedule'),
        ),
    })
    .superRefine((values, context) => checkTranslations(values, listPollTextFields(poll), context));
}

function getLockedTerms(poll: PollDetail) {
  return {
    kind: poll.kind,
    question: poll.question,
    description: poll.description,
    options: poll.options.map(({ id: _id, ...content }) => content),
    config: poll.config,
    electorate: poll.electorate,
    quorumPercent: poll.quorumPercent,
    quorumCount: poll.quorumCount,
    paperBallots: poll.paperBallots,
    anonymous: poll.anonymous,
    liveResults: poll.liveResults,
  };
}

/** Keeps a description readable that was typed before the first ballot locked it. */
function UnsavedDescription({ draftKey }: { draftKey: string }) {
  const { t } = useTranslation();
  const store = useAppStore();
  const [draft] = useState<{ values?: Partial<PollValues> } | undefined>(() =>
    selectDraft(store.getState(), draftKey),
  );
  const description = draft?.values?.description;
  const copy = useAction(copyText);

  if (!description) return null;
  return (
    <Card gap={6}>
      <Caption variant="captionStrong">{t('addenda.unsavedDescription')}</Caption>
      <UserText>{description}</UserText>
      <TextLink label={t('common.copyText')} onPress={() => copy.run(description)} />
    </Card>
  );
}

/** After the first ballot, only a later closing time and new translations can be saved. */
export function LockedEditor({ poll, draftKey }: LockedEditorProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const [getPoll] = useLazyGetPollQuery();
  const [updatePoll] = useUpdatePollMutation();
  const originalPoll = restoreOriginal(poll);
  const form = useEditForm({
    draftKey,
    resource: {
      schema: buildSchema(originalPoll),
      mergeFields: {
        communityId: null,
        textFormat: null,
        closesAt: buildClosingTimeField(),
        ...buildTranslationMergeFields(),
      },
      buildValues: (savedPoll) => ({
        communityId: savedPoll.communityId,
        closesAt: savedPoll.closesAt,
        ...readPollTextValues(restoreOriginal(savedPoll)),
      }),
      fetchItem: (id) => getPoll(id).unwrap(),
      updateItem: (savedPoll, values) =>
        updatePoll({
          id: savedPoll.id,
          expectedVersion: savedPoll.version,
          ...getLockedTerms(restoreOriginal(savedPoll)),
          translations: buildPollTextContent(values, restoreOriginal(savedPoll)).translations,
          closesAt: values.closesAt,
        }).unwrap(),
    },
    item: poll,
    onSaved: () => closeScreen(navigation),
  });

  return (
    <EditorScreen title={t('polls.edit')} submitLabel={t('common.save')} form={form}>
      <TranslationTabs
        form={form}
        listFields={() => listPollTextFields(originalPoll)}
        lockedLanguages={LANGUAGES.filter((code) => poll.translations[code]?.isOutdated === false)}
      >
        <Notice
          icon="lock-outline"
          tone="amber"
          message={t('errors.poll_locked')}
          actionLabel={t('addenda.add')}
          onAction={() => replaceScreen(navigation, 'PollAddendum', { pollId: poll.id })}
        />
        <UnsavedDescription draftKey={draftKey} />
        <FormDateTimeField
          control={form.control}
          name="closesAt"
          mode="datetime"
          label={t('pollEditor.closesAt')}
        />
        <MoreOptions>
          <AddTranslationRow />
        </MoreOptions>
      </TranslationTabs>
    </EditorScreen>
  );
}

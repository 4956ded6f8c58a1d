import { Controller, useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useGetElectorateSizesQuery } from '../../api/elections';
import { LIMITS } from '../../api/limits';
import {
  useGetMeetingQuery,
  useLazyGetMeetingQuery,
  useSaveMeetingMutation,
} from '../../api/meetings';
import type { Electorate, MeetingDetail, MeetingRules } from '../../api/schema';
import { EditorScreen } from '../../components/forms/EditorScreen';
import { FormTextField } from '../../components/forms/FormFields';
import { MoreOptions } from '../../components/forms/MoreOptions';
import { Header } from '../../components/layout/Header';
import { Screen } from '../../components/layout/Screen';
import { ScrollBody } from '../../components/layout/ScrollBody';
import { Notice } from '../../components/states/Notice';
import { FallbackScreen } from '../../components/states/QueryFallback';
import type { ScreenProps } from '../../constants/routes';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { type DraftForm, useDraftForm } from '../../hooks/useDraftForm';
import { useEditForm } from '../../hooks/useEditForm';
import { getFailureCode } from '../../utils/errors';
import { showErrorToast } from '../../utils/feedback';
import { closeScreen, replaceScreen } from '../../utils/navigation';
import { parseNonNegativeInteger } from '../../utils/numbers';
import { buildOptionalNumberSchema } from '../../utils/validation';
import { ElectorateSelect } from '../Polls/PollEditorScreen/ElectorateField';
import { areRulesLocked } from './agenda';
import { RulesSummary } from './MeetingScreen/RulesSummary';

const SCHEMA = z.object({
  electorate: z.custom<Electorate>(),
  quorumCount: buildOptionalNumberSchema(LIMITS.MeetingRules.quorumCount),
  proxyLimit: buildOptionalNumberSchema(LIMITS.MeetingRules.maxProxiesPerHolder),
});

type RuleValues = z.infer<typeof SCHEMA>;

function buildRules({ electorate, quorumCount, proxyLimit }: RuleValues): MeetingRules {
  return {
    electorate,
    quorumCount: parseNonNegativeInteger(quorumCount).value ?? null,
    maxProxiesPerHolder: parseNonNegativeInteger(proxyLimit).value ?? null,
  };
}

function RuleFields({
  form: { control },
  communityId,
}: {
  form: DraftForm<RuleValues>;
  communityId: string;
}) {
  const { t } = useTranslation();
  const sizes = useGetElectorateSizesQuery(communityId).currentData;
  const [electorate, quorumText, proxyLimit] = useWatch({
    control,
    name: ['electorate', 'quorumCount', 'proxyLimit'],
  });
  const { errors } = useFormState({ control });
  const { value: quorumCount = 0 } = parseNonNegativeInteger(quorumText);
  return (
    <>
      <Controller
        control={control}
        name="electorate"
        render={({ field }) => (
          <ElectorateSelect sizes={sizes} value={field.value} onChange={field.onChange} />
        )}
      />
      <FormTextField
        control={control}
        name="quorumCount"
        label={t('pollEditor.quorum')}
        hint={t('meetings.quorumHint')}
        inputMode="numeric"
      />
      {sizes && quorumCount > sizes[electorate] && (
        <Notice icon="alert-outline" tone="amber" message={t('quorum.unreachable')} />
      )}
      <MoreOptions isInUse={proxyLimit !== ''} hasError={Boolean(errors.proxyLimit)}>
        <FormTextField
          control={control}
          name="proxyLimit"
          label={t('proxies.limitField')}
          hint={t('proxies.limitHint')}
          inputMode="numeric"
        />
      </MoreOptions>
    </>
  );
}

function CreateForm({ eventId, communityId }: { eventId: string; communityId: string }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const [saveMeeting] = useSaveMeetingMutation();
  const form = useDraftForm<RuleValues>({
    draftKey: `meetingRules:${eventId}`,
    schema: SCHEMA,
    defaultValues: { electorate: 'members', quorumCount: '', proxyLimit: '' },
    async onSubmit(values) {
      try {
        const request = { eventId, expectedVersion: 0, ...buildRules(values) };
        const meeting = await saveMeeting(request).unwrap();
        replaceScreen(navigation, 'Meeting', { meetingId: meeting.id });
      } catch (error) {
        if (getFailureCode(error) !== 'version_conflict') throw error;
        showErrorToast(t('meetings.alreadyAdded'));
        closeScreen(navigation);
      }
    },
  });
  return (
    <EditorScreen title={t('meetings.add')} submitLabel={t('common.continue')} form={form}>
      <Notice icon="gavel" tone="primary" message={t('meetings.introduction')} />
      <RuleFields form={form} communityId={communityId} />
    </EditorScreen>
  );
}

function EditForm({ meeting }: { meeting: MeetingDetail }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const [getMeeting] = useLazyGetMeetingQuery();
  const [saveMeeting] = useSaveMeetingMutation();
  const form = useEditForm<RuleValues, MeetingDetail>({
    draftKey: `meetingRules:${meeting.id}`,
    resource: {
      schema: SCHEMA,
      mergeFields: {
        electorate: {
          label: t('electorates.label'),
          formatValue: ({ electorate }) => t(`electorates.names.${electorate}`),
        },
        quorumCount: {
          label: t('pollEditor.quorum'),
          formatValue: ({ quorumCount }) => quorumCount,
        },
        proxyLimit: { label: t('proxies.limitField'), formatValue: ({ proxyLimit }) => proxyLimit },
      },
      buildValues: ({ electorate, quorumCount, maxProxiesPerHolder }) => ({
        electorate,
        quorumCount: String(quorumCount ?? ''),
        proxyLimit: String(maxProxiesPerHolder ?? ''),
      }),
      fetchItem: (id) => getMeeting(id).unwrap(),
      updateItem: ({ eventId, version }, values) =>
        saveMeeting({ eventId, expectedVersion: version, ...buildRules(values) }).unwrap(),
    },
    item: meeting,
    onSaved: () => closeScreen(navigation),
  });
  return (
    <EditorScreen title={t('meetings.rules')} submitLabel={t('common.save')} form={form}>
      <RuleFields form={form} communityId={meeting.communityId} />
    </EditorScreen>
  );
}

function LockedRules({ meeting }: { meeting: MeetingDetail }) {
  const { t } = useTranslation();
  return (
    <Screen header={<Header isEditor title={t('meetings.rules')} />}>
      <ScrollBody>
        <Notice icon="lock-outline" tone="amber" message={t('errors.meeting_rules_locked')} />
        <RulesSummary meeting={meeting} />
      </ScrollBody>
    </Screen>
  );
}

function EditFormLoader({ meetingId }: { meetingId: string }) {
  const query = useGetMeetingQuery(meetingId);
  const meeting = query.currentData;
  if (!meeting) return <FallbackScreen query={query} />;
  return areRulesLocked(meeting) ? (
    <LockedRules meeting={meeting} />
  ) : (
    <EditForm meeting={meeting} />
  );
}

export function MeetingRulesScreen({ route: { params } }: ScreenProps<'MeetingRules'>) {
  return 'meetingId' in params ? <EditFormLoader {...params} /> : <CreateForm {...params} />;
}

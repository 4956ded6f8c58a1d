import { skipToken } from '@reduxjs/toolkit/query';
import { useEffect } from 'react';
import { useGetMeetingQuery } from '../../../api/meetings';
import { useGetPollQuery } from '../../../api/polls';
import type { PollDetail } from '../../../api/schema';
import { FallbackScreen } from '../../../components/states/QueryFallback';
import type { ScreenProps } from '../../../constants/routes';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useCreateForm } from '../../../hooks/useCreateForm';
import { useEditForm } from '../../../hooks/useEditForm';
import { closeScreen, replaceScreen } from '../../../utils/navigation';
import { buildNewPollValues, type PollValues } from '../editor/pollValues';
import { getRunoffDraftKey } from '../seats/runoff';
import { hasBallots } from '../turnout';
import { buildDuplicateValues } from './buildDuplicateValues';
import { buildRunoffValues } from './buildRunoffValues';
import { LockedEditor } from './LockedEditor';
import { SteppedForm } from './SteppedForm';
import { usePollResource } from './usePollResource';

type CreateFormProps = { draftKey: string; defaultValues: PollValues; tiedPoll?: PollDetail };

function CreateForm({ draftKey, defaultValues, tiedPoll }: CreateFormProps) {
  const navigation = useAppNavigation();
  const form = useCreateForm({
    draftKey,
    resource: usePollResource(tiedPoll?.id),
    defaultValues,
    onCreated: ({ id, meetingId }) =>
      meetingId ? closeScreen(navigation) : replaceScreen(navigation, 'Poll', { pollId: id }),
  });
  const { setValue } = form;
  const { agendaItemId } = defaultValues;

  // A runoff's draft can outlast its meeting, whose agenda then accepts no poll.
  useEffect(() => setValue('agendaItemId', agendaItemId), [agendaItemId, setValue]);

  return <SteppedForm form={form} tiedPoll={tiedPoll} />;
}

function UnlockedEditor({ poll, draftKey }: { poll: PollDetail; draftKey: string }) {
  const navigation = useAppNavigation();
  const form = useEditForm({
    draftKey,
    resource: usePollResource(),
    item: poll,
    onSaved: () => closeScreen(navigation),
  });
  const { setValue } = form;

  // A draft can predate the opening, after which these fields are hidden.
  useEffect(() => {
    if (poll.status !== 'open') return;
    setValue('opensLater', false);
    setValue('electorate', poll.electorate);
    setValue('paperBallots', poll.paperBallots);
  }, [poll.electorate, poll.paperBallots, poll.status, setValue]);

  return <SteppedForm form={form} poll={poll} />;
}

function EditFormLoader({ pollId }: { pollId: string }) {
  const query = useGetPollQuery(pollId);
  const poll = query.currentData;
  if (!poll) return <FallbackScreen query={query} />;
  const Editor = hasBallots(poll) ? LockedEditor : UnlockedEditor;
  return <Editor poll={poll} draftKey={`poll:${pollId}`} />;
}

function RunoffFormLoader({ tiedPollId }: { tiedPollId: string }) {
  const query = useGetPollQuery(tiedPollId);
  const poll = query.currentData;
  const meetingQuery = useGetMeetingQuery(poll?.meetingId ?? skipToken);
  const meeting = meetingQuery.currentData;
  if (!poll) return <FallbackScreen query={query} />;
  if (poll.meetingId && !meeting) return <FallbackScreen query={meetingQuery} />;

  // After its meeting, a runoff is an ordinary poll.
  const agendaItemId =
    meeting?.status === 'in_progress' ? poll.meetingVote?.agendaItemId : undefined;
  return (
    <CreateForm
      draftKey={getRunoffDraftKey(poll)}
      defaultValues={{ ...buildRunoffValues(poll), agendaItemId }}
      tiedPoll={poll}
    />
  );
}

/** A duplicate has a draft of its own, so it cannot overwrite that of another new poll. */
function DuplicateFormLoader({ sourcePollId }: { sourcePollId: string }) {
  const query = useGetPollQuery(sourcePollId);
  const poll = query.currentData;
  if (!poll) return <FallbackScreen query={query} />;
  return (
    <CreateForm
      draftKey={`poll:${poll.communityId}:duplicate:${poll.id}`}
      defaultValues={buildDuplicateValues(poll)}
    />
  );
}

export function PollEditorScreen({ route: { params } }: ScreenProps<'PollEditor'>) {
  if ('pollId' in params) return <EditFormLoader {...params} />;
  if ('sourcePollId' in params) return <DuplicateFormLoader {...params} />;
  if ('tiedPollId' in params) return <RunoffFormLoader {...params} />;
  const { communityId, agendaItemId } = params;
  return (
    <CreateForm
      draftKey={agendaItemId ? `poll:${communityId}:item:${agendaItemId}` : `poll:${communityId}`}
      defaultValues={{ ...buildNewPollValues(communityId), agendaItemId }}
    />
  );
}

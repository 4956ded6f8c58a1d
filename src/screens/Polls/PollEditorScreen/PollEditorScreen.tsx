import { useEffect } from 'react';
import { useCreatePollMutation, useUpdatePollMutation } from '../../../api/polls';
import type { ScreenProps } from '../../../constants/routes';
import { useDraftForm } from '../../../hooks/useDraftForm';
import { closeScreen, replaceScreen } from '../../../utils/navigation';
import { buildNewPollValues } from '../editor/pollValues';
import { buildPollContent } from './buildPollContent';
import { convertToPollValues } from './convertToPollValues';
import { LockedEditor } from './LockedEditor';
import { POLL_SCHEMA } from './pollSchema';
import { SteppedForm } from './SteppedForm';

type UnlockedEditorProps = ScreenProps<'PollEditor'> & { draftKey: string };

function UnlockedEditor({ route, navigation, draftKey }: UnlockedEditorProps) {
  const { communityId, poll } = route.params;
  const [createPoll] = useCreatePollMutation();
  const [updatePoll] = useUpdatePollMutation();

  const form = useDraftForm({
    draftKey,
    schema: POLL_SCHEMA,
    defaultValues: poll ? convertToPollValues(poll) : buildNewPollValues(communityId),
    async onSubmit(values, id) {
      const content = buildPollContent(values);
      if (poll) {
        await updatePoll({ id: poll.id, ...content }).unwrap();
        closeScreen(navigation);
      } else {
        await createPoll({ id, communityId: values.communityId, ...content }).unwrap();
        replaceScreen(navigation, 'Poll', { pollId: id });
      }
    },
  });
  const { setValue } = form;

  // A restored draft can predate the opening, after which the opensLater switch is hidden.
  useEffect(() => {
    if (poll?.status === 'open') setValue('opensLater', false);
  }, [poll, setValue]);

  return <SteppedForm form={form} poll={poll} />;
}

export function PollEditorScreen(props: ScreenProps<'PollEditor'>) {
  const { communityId, poll } = props.route.params;
  const draftKey = `poll:${poll?.id ?? communityId}`;
  if (poll && poll.ballotCount > 0) return <LockedEditor poll={poll} draftKey={draftKey} />;
  return <UnlockedEditor {...props} draftKey={draftKey} />;
}

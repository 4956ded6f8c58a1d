import { useTranslation } from 'react-i18next';
import { useSetTaskSignupMutation } from '../../../api/events';
import type { EventDetail, TaskResponse } from '../../../api/schema';
import { Button } from '../../../components/buttons/Button';
import { Badge } from '../../../components/graphics/Badge';
import { IconTile } from '../../../components/graphics/Tile';
import { RowGroup } from '../../../components/layout/Card';
import { ListRow } from '../../../components/layout/ListRow';
import { Caption } from '../../../components/text/AppText';
import { SectionTitle } from '../../../components/text/SectionTitle';
import { useAction } from '../../../hooks/useAction';
import { formatUserName } from '../../../i18n/formatNames';
import { joinDetails } from '../../../i18n/joinDetails';

type TaskRowProps = { eventId: string; task: TaskResponse; isClosed: boolean };

function TaskRow({ eventId, task, isClosed }: TaskRowProps) {
  const { t } = useTranslation();
  const { id: taskId, volunteers, slotCount, isSignedUp } = task;
  const [setSignup] = useSetTaskSignupMutation();
  const toggleSignup = useAction(() =>
    setSignup({ eventId, taskId, isSignedUp: !isSignedUp }).unwrap(),
  );
  const isFull = volunteers.length >= slotCount;
  const canToggle = !isClosed && (isSignedUp || !isFull);
  const progress = t('tasks.progress', { volunteerCount: volunteers.length, slotCount });

  return (
    <ListRow
      leading={<IconTile icon={isFull ? 'check' : 'hand-heart-outline'} tone="green" />}
      title={task.title}
      badge={
        canToggle ? (
          <Button
            isCompact
            variant={isSignedUp ? 'text' : 'tonal'}
            label={isSignedUp ? t('tasks.withdraw') : t('tasks.signUp')}
            isBusy={toggleSignup.isBusy}
            onPress={toggleSignup.run}
          />
        ) : (
          isFull && <Badge tone="green" label={t('tasks.full')} />
        )
      }
    >
      <Caption>{joinDetails(progress, ...volunteers.map(formatUserName))}</Caption>
    </ListRow>
  );
}

export function TaskSection({ event, isClosed }: { event: EventDetail; isClosed: boolean }) {
  const { t } = useTranslation();
  if (event.tasks.length === 0) return null;
  return (
    <>
      <SectionTitle title={t('tasks.title')} />
      <RowGroup>
        {event.tasks.map((task) => (
          <TaskRow key={task.id} eventId={event.id} task={task} isClosed={isClosed} />
        ))}
      </RowGroup>
    </>
  );
}

import { randomUUID } from 'expo-crypto';
import { type Control, useFieldArray, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { LIMITS } from '../../../api/limits';
import type { EventDetail } from '../../../api/schema';
import { Button } from '../../../components/buttons/Button';
import { TextLink } from '../../../components/buttons/TextLink';
import { FormTextField } from '../../../components/forms/FormFields';
import { Card } from '../../../components/layout/Card';
import { useConfirm } from '../../../context/ConfirmContext';
import type { EventValues } from './eventForm';

type TaskFieldsProps = { control: Control<EventValues>; event?: EventDetail };

export function TaskFields({ control, event }: TaskFieldsProps) {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const { fields, append, remove } = useFieldArray({ control, name: 'tasks' });
  const editsFollowing = useWatch({ control, name: 'editScope' }) === 'following';

  async function removeTask(taskId: string, index: number) {
    const savedTask = event?.tasks.find(({ id }) => id === taskId);
    // The sign-ups of the following occurrences are not loaded.
    const mayHaveVolunteers = savedTask && (editsFollowing || savedTask.volunteers.length > 0);
    const isConfirmed =
      !mayHaveVolunteers ||
      (await confirm({
        title: t('tasks.removeTitle'),
        message: editsFollowing ? t('tasks.removeFollowingMessage') : t('tasks.removeMessage'),
        confirmLabel: t('tasks.remove'),
      }));
    if (isConfirmed) remove(index);
  }

  return (
    <>
      {fields.map(({ id, taskId }, index) => (
        <Card key={id}>
          <FormTextField
            control={control}
            name={`tasks.${index}.title`}
            label={t('tasks.titleLabel', { number: index + 1 })}
            placeholder={t('tasks.example')}
          />
          <FormTextField
            control={control}
            name={`tasks.${index}.slotCount`}
            label={t('tasks.slotCount')}
            inputMode="numeric"
          />
          <TextLink
            color="red"
            label={t('tasks.remove')}
            onPress={() => removeTask(taskId, index)}
          />
        </Card>
      ))}
      {fields.length < LIMITS.EventCreate.tasks.maxItems && (
        <Button
          isCompact
          variant="tonal"
          icon="hand-heart-outline"
          label={t('tasks.add')}
          onPress={() => append({ taskId: randomUUID(), title: '', slotCount: '1' })}
        />
      )}
    </>
  );
}

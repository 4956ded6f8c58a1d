import { randomUUID } from 'expo-crypto';
import { type Control, useFieldArray } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { LIMITS } from '../../../api/limits';
import { Button } from '../../../components/buttons/Button';
import { TextLink } from '../../../components/buttons/TextLink';
import { FormTextField } from '../../../components/forms/FormFields';
import { Card } from '../../../components/layout/Card';
import type { EventValues } from './eventForm';

export function TaskFields({ control }: { control: Control<EventValues> }) {
  const { t } = useTranslation();
  const { fields, append, remove } = useFieldArray({ control, name: 'tasks' });
  return (
    <>
      {fields.map(({ id }, index) => (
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
          <TextLink color="red" label={t('tasks.remove')} onPress={() => remove(index)} />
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

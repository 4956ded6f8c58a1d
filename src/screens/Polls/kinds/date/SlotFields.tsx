import dayjs from 'dayjs';
import { useController, useFieldArray, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormSwitch } from '../../../../components/forms/FormFields';
import { DateTimeField } from '../../../../components/inputs/DateTimeField';
import { Card, RowGroup } from '../../../../components/layout/Card';
import { buildEveningSpan, formatCalendarDate, moveSpan } from '../../../../utils/dates';
import { OptionList } from '../../editor/OptionList';
import type { PollFieldsProps } from '../../editor/pollValues';

/** Returns the first instant after `startsAt` that has the time of day of `time`. */
function findEndAfter(startsAt: string, time: string): string {
  const sameDayEnd = dayjs(startsAt).hour(dayjs(time).hour()).minute(dayjs(time).minute());
  return sameDayEnd.add(sameDayEnd.isAfter(startsAt) ? 0 : 1, 'day').toISOString();
}

function SlotField({ control, index, label }: PollFieldsProps & { index: number; label: string }) {
  const { t } = useTranslation();
  const isAllDay = useWatch({ control, name: 'hasAllDaySlots' });
  const {
    field: { value: slot, onChange },
    formState,
  } = useController({ control, name: `slots.${index}` });
  const error = formState.errors.slots?.[index]?.startsAt?.message;

  if (isAllDay) {
    return (
      <DateTimeField
        mode="date"
        label={label}
        error={error}
        warnsIfPast
        value={formatCalendarDate(slot.startsAt)}
        onChange={(date) => onChange(buildEveningSpan(date))}
      />
    );
  }
  return (
    <Card>
      <DateTimeField
        mode="datetime"
        label={label}
        error={error}
        warnsIfPast
        value={slot.startsAt}
        onChange={(startsAt) => onChange(moveSpan(slot, startsAt))}
      />
      <DateTimeField
        mode="time"
        label={t('time.until')}
        value={slot.endsAt}
        onChange={(time) => onChange({ ...slot, endsAt: findEndAfter(slot.startsAt, time) })}
      />
    </Card>
  );
}

export function SlotFields({ control }: PollFieldsProps) {
  const { t } = useTranslation();
  const { fields, append, remove } = useFieldArray({ control, name: 'slots' });
  const lastSlot = useWatch({ control, name: 'slots' }).at(-1);

  return (
    <>
      <RowGroup>
        <FormSwitch control={control} name="hasAllDaySlots" label={t('events.allDay')} />
      </RowGroup>
      <OptionList
        keys={fields.map(({ id }) => id)}
        renderFields={(index, label) => <SlotField control={control} index={index} label={label} />}
        onAdd={() =>
          lastSlot &&
          append(moveSpan(lastSlot, dayjs(lastSlot.startsAt).add(1, 'day').toISOString()))
        }
        onRemove={remove}
      />
    </>
  );
}

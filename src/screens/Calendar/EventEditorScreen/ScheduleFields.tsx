import dayjs from 'dayjs';
import { type UseFormReturn, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormDateTimeField } from '../../../components/forms/FormFields';
import { DateTimeField } from '../../../components/inputs/DateTimeField';
import { SwitchRow } from '../../../components/inputs/SwitchRow';
import { RowGroup } from '../../../components/layout/Card';
import { formatCalendarDate, getLastDate, moveSpan } from '../../../utils/dates';
import type { EventValues } from './eventForm';

/** Moves `instant` by the days from `oldDate` to `newDate`, and keeps its local time of day. */
function moveToDate(instant: string, oldDate: string, newDate: string): string {
  return dayjs(instant).add(dayjs(newDate).diff(oldDate, 'day'), 'day').toISOString();
}

export function ScheduleFields({ form }: { form: UseFormReturn<EventValues> }) {
  const { t } = useTranslation();
  const { control, setValue, trigger } = form;
  const [allDay, startsAt, endsAt, startDate, endDate] = useWatch({
    control,
    name: ['allDay', 'startsAt', 'endsAt', 'startDate', 'endDate'],
  });
  const mode = allDay ? 'date' : 'datetime';
  const validateEnd = () => void trigger(['endsAt', 'endDate']);

  /** Both modes have their own fields, so the chosen days are copied across. */
  function setAllDay(isAllDay: boolean) {
    if (isAllDay) {
      setValue('startDate', formatCalendarDate(startsAt));
      setValue('endDate', getLastDate(endsAt));
    } else {
      setValue('startsAt', moveToDate(startsAt, formatCalendarDate(startsAt), startDate));
      setValue('endsAt', moveToDate(endsAt, getLastDate(endsAt), endDate));
    }
    setValue('allDay', isAllDay);
    validateEnd();
  }

  /** Moving the start moves the end with it. */
  function moveStart(start: string) {
    if (allDay) {
      const dayCount = Math.max(0, dayjs(endDate).diff(startDate, 'day'));
      setValue('startDate', start);
      setValue('endDate', formatCalendarDate(dayjs(start).add(dayCount, 'day')));
    } else {
      setValue('startsAt', start);
      if (dayjs(endsAt).isAfter(startsAt)) {
        setValue('endsAt', moveSpan({ startsAt, endsAt }, start).endsAt);
      }
    }
    validateEnd();
  }

  return (
    <>
      <RowGroup>
        <SwitchRow label={t('events.allDay')} value={allDay} onChange={setAllDay} />
      </RowGroup>
      <DateTimeField
        mode={mode}
        warnsIfPast
        label={t('events.starts')}
        value={allDay ? startDate : startsAt}
        onChange={moveStart}
      />
      <FormDateTimeField
        key={mode}
        control={control}
        name={allDay ? 'endDate' : 'endsAt'}
        mode={mode}
        label={t('events.ends')}
      />
    </>
  );
}

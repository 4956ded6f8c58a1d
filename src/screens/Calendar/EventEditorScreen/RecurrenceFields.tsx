import dayjs from 'dayjs';
import { type Control, useController, type UseFormReturn, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { MonthlyPattern } from '../../../api/schema';
import { FormDateTimeField, FormTextField } from '../../../components/forms/FormFields';
import { ToggleChips } from '../../../components/inputs/ChipRow';
import { type Choice, ChoiceList } from '../../../components/inputs/ChoiceList';
import { FieldFrame } from '../../../components/inputs/FieldFrame';
import { SelectField } from '../../../components/inputs/SelectField';
import { useAdapters } from '../../../context/AdaptersContext';
import { formatDateParts } from '../../../i18n/formatDates';
import { formatCalendarDate } from '../../../utils/dates';
import type { EventValues } from './eventForm';
import { RecurrencePreview } from './RecurrencePreview';
import { getDefaultUntil, RECURRENCE_SCHEMA, type RecurrenceValues } from './recurrenceValues';

const WEEK_ORDINALS = ['first', 'second', 'third', 'fourth'] as const;
const SHORTEST_MONTH_DAY_COUNT = 28;

type RuleFieldProps = { control: Control<EventValues>; start: dayjs.Dayjs };

function getIsoWeekday(date: dayjs.Dayjs): number {
  return date.day() || 7;
}

function WeekdaysField({ control, start }: RuleFieldProps) {
  const { t } = useTranslation();
  const { value, onChange } = useController({ control, name: 'recurrence.weekdays' }).field;
  const firstDayIndex = useAdapters().getFirstWeekday();
  const dates = Array.from({ length: 7 }, (_, index) => start.day(firstDayIndex + index));
  return (
    <FieldFrame label={t('series.weekdays')}>
      <ToggleChips
        choices={dates.map((date) => ({
          value: getIsoWeekday(date),
          label: formatDateParts(date.toDate(), { weekday: 'short' }),
        }))}
        values={value.length > 0 ? value : [getIsoWeekday(start)]}
        onChange={onChange}
      />
    </FieldFrame>
  );
}

function MonthlyPatternField({ control, start }: RuleFieldProps) {
  const { t } = useTranslation();
  const { value, onChange } = useController({ control, name: 'recurrence.monthlyPattern' }).field;
  const weekday = formatDateParts(start.toDate(), { weekday: 'long' });
  const ordinal = WEEK_ORDINALS[Math.floor((start.date() - 1) / 7)];
  const choices: Choice<MonthlyPattern>[] = [
    {
      value: 'date',
      label: t('series.onDay', { day: start.date() }),
      hint: start.date() > SHORTEST_MONTH_DAY_COUNT ? t('series.shortMonthHint') : undefined,
    },
  ];
  if (ordinal) {
    choices.push({ value: 'weekday', label: t(`series.onWeekday.${ordinal}`, { weekday }) });
  }
  if (!start.add(1, 'week').isSame(start, 'month')) {
    choices.push({ value: 'last_weekday', label: t('series.onWeekday.last', { weekday }) });
  }
  // After the start has moved, the server uses the one weekday pattern that still describes it.
  const selectedChoice = choices.find((choice) => choice.value === value) ?? choices.at(-1);
  return <ChoiceList choices={choices} value={selectedChoice?.value} onChange={onChange} />;
}

export function RecurrenceFields({ form }: { form: UseFormReturn<EventValues> }) {
  const { t } = useTranslation();
  const { control, setValue } = form;
  const [frequency, allDay, startsAt, allDayStart] = useWatch({
    control,
    name: ['recurrence.frequency', 'allDay', 'startsAt', 'startDate'],
  });
  const startDate = allDay ? allDayStart : formatCalendarDate(startsAt);
  const DaysField = frequency === 'weekly' ? WeekdaysField : MonthlyPatternField;

  function setFrequency(newFrequency: RecurrenceValues['frequency']) {
    if (frequency === 'none') setValue('recurrence.until', getDefaultUntil(startDate));
    setValue('recurrence.frequency', newFrequency);
  }

  return (
    <>
      <SelectField
        icon="repeat"
        label={t('series.repeat')}
        choices={RECURRENCE_SCHEMA.shape.frequency.options.map((value) => ({
          value,
          label: t(`series.frequencies.${value}`),
        }))}
        value={frequency}
        onChange={setFrequency}
      />
      {frequency !== 'none' && (
        <>
          <DaysField control={control} start={dayjs(startDate)} />
          <FormTextField
            control={control}
            name="recurrence.interval"
            label={t(`series.intervalLabels.${frequency}`)}
            inputMode="numeric"
          />
          <FormDateTimeField
            control={control}
            name="recurrence.until"
            mode="date"
            label={t('series.lastDate')}
          />
          <RecurrencePreview form={form} startDate={startDate} />
        </>
      )}
    </>
  );
}

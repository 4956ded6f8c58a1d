import dayjs from 'dayjs';
import { useState } from 'react';
import type { DateTimePickerProps } from '../../adapters/types';
import { useAdapters } from '../../context/AdaptersContext';
import { formatDateTime, formatLongDate, formatTime } from '../../i18n/formatDates';
import { formatCalendarDate } from '../../utils/dates';
import type { FieldLabels } from './FieldFrame';
import { FieldButton } from './SelectField';

const FORMATTERS = { date: formatLongDate, time: formatTime, datetime: formatDateTime };

export type DateTimeFieldProps = FieldLabels & {
  label: string;
  mode: DateTimePickerProps['mode'];
  /** YYYY-MM-DD for `mode="date"`, otherwise an ISO instant. */
  value: string;
  onChange(value: string): void;
};

export function DateTimeField({ mode, value, onChange, ...labels }: DateTimeFieldProps) {
  const { DateTimePicker } = useAdapters();
  const [isOpen, setIsOpen] = useState(false);

  function confirmValue(date: Date) {
    setIsOpen(false);
    onChange(
      mode === 'date' ? formatCalendarDate(date) : dayjs(date).startOf('minute').toISOString(),
    );
  }

  return (
    <>
      <FieldButton
        {...labels}
        icon={mode === 'time' ? 'clock-outline' : 'calendar-blank-outline'}
        valueText={FORMATTERS[mode](value)}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <DateTimePicker
          mode={mode}
          value={dayjs(value).toDate()}
          onConfirm={confirmValue}
          onDismiss={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

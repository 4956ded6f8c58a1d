import dayjs from 'dayjs';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { DateTimePickerProps } from '../../adapters/types';
import { useAdapters } from '../../context/AdaptersContext';
import { formatDateTime, formatLongDate, formatTime } from '../../i18n/formatDates';
import { formatCalendarDate } from '../../utils/dates';
import { Column } from '../layout/Flex';
import { Notice } from '../states/Notice';
import type { FieldLabels } from './FieldFrame';
import { FieldButton } from './SelectField';

const FORMATTERS = { date: formatLongDate, time: formatTime, datetime: formatDateTime };

export type DateTimeFieldProps = FieldLabels & {
  label: string;
  mode: DateTimePickerProps['mode'];
  /** YYYY-MM-DD for `mode="date"`, otherwise an ISO instant. */
  value: string;
  warnsIfPast?: boolean;
  onChange(value: string): void;
};

export function DateTimeField({
  mode,
  value,
  warnsIfPast,
  onChange,
  ...labels
}: DateTimeFieldProps) {
  const { t } = useTranslation();
  const { DateTimePicker } = useAdapters();
  const [isOpen, setIsOpen] = useState(false);
  const isPast = dayjs(value).isBefore(dayjs(), mode === 'date' ? 'day' : 'minute');

  function confirmValue(date: Date) {
    setIsOpen(false);
    onChange(
      mode === 'date' ? formatCalendarDate(date) : dayjs(date).startOf('minute').toISOString(),
    );
  }

  return (
    <>
      <Column gap={6}>
        <FieldButton
          {...labels}
          icon={mode === 'time' ? 'clock-outline' : 'calendar-blank-outline'}
          valueText={FORMATTERS[mode](value)}
          onPress={() => setIsOpen(true)}
        />
        {warnsIfPast && isPast && (
          <Notice icon="alert-outline" tone="amber" message={t('time.inPast')} />
        )}
      </Column>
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

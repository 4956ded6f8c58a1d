import dayjs from 'dayjs';
import { useState } from 'react';
import { PickerDialog } from '../../src/adapters/PickerDialog';
import type { DateTimePickerProps } from '../../src/adapters/types';
import { formatCalendarDate } from '../../src/utils/dates';

const INPUTS = {
  date: { type: 'date', format: 'YYYY-MM-DD' },
  time: { type: 'time', format: 'HH:mm' },
  datetime: { type: 'datetime-local', format: 'YYYY-MM-DDTHH:mm' },
};

export function BrowserDateTimePicker({ mode, value, onConfirm, onDismiss }: DateTimePickerProps) {
  const { type, format } = INPUTS[mode];
  const [text, setText] = useState(dayjs(value).format(format));

  function confirmText() {
    const picked = dayjs(mode === 'time' ? `${formatCalendarDate(value)}T${text}` : text);
    if (text && picked.isValid()) onConfirm(picked.toDate());
  }

  return (
    <PickerDialog onConfirm={confirmText} onDismiss={onDismiss}>
      <input
        aria-label="Date or time"
        className="date-time-input"
        type={type}
        value={text}
        onChange={(event) => setText(event.target.value)}
      />
    </PickerDialog>
  );
}

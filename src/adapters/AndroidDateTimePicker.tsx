import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';
import type { DateTimePickerProps } from './types';

function openDialog(mode: 'date' | 'time', value: Date): Promise<Date | null> {
  return new Promise((resolve) => {
    DateTimePickerAndroid.open({
      mode,
      value,
      onValueChange: (_event, date) => resolve(date),
      onDismiss: () => resolve(null),
      onError: () => resolve(null),
    });
  });
}

/** Android has no combined dialog, so `datetime` asks for the date and then for the time. */
async function pickValue(mode: DateTimePickerProps['mode'], value: Date): Promise<Date | null> {
  if (mode !== 'datetime') return openDialog(mode, value);
  const date = await openDialog('date', value);
  return date && openDialog('time', date);
}

export function AndroidDateTimePicker({ mode, value, onConfirm, onDismiss }: DateTimePickerProps) {
  const runDialogs = useEffectEvent(async () => {
    const pickedValue = await pickValue(mode, value);
    if (pickedValue) onConfirm(pickedValue);
    else onDismiss();
  });

  useEffect(() => {
    void runDialogs();
  }, []);

  return null;
}

import NativeDateTimePicker from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { getLocaleTag } from '../i18n/intl';
import { PickerDialog } from './PickerDialog';
import type { DateTimePickerProps } from './types';

export function IosDateTimePicker({ mode, value, onConfirm, onDismiss }: DateTimePickerProps) {
  const { i18n } = useTranslation();
  const [selectedValue, setSelectedValue] = useState(value);
  return (
    <PickerDialog onConfirm={() => onConfirm(selectedValue)} onDismiss={onDismiss}>
      <NativeDateTimePicker
        display="spinner"
        mode={mode}
        locale={getLocaleTag(i18n.language)}
        value={selectedValue}
        onValueChange={(_event, date) => setSelectedValue(date)}
      />
    </PickerDialog>
  );
}

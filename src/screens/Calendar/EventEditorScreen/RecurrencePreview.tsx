import { skipToken } from '@reduxjs/toolkit/query';
import { type UseFormReturn, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native-paper';
import { usePreviewRecurrenceQuery } from '../../../api/events';
import { ToggleChips } from '../../../components/inputs/ChipRow';
import { FieldFrame } from '../../../components/inputs/FieldFrame';
import { Notice } from '../../../components/states/Notice';
import { formatShortDate } from '../../../i18n/formatDates';
import { describeError } from '../../../utils/errors';
import type { EventValues } from './eventForm';
import { findIntervalError, useRecurrenceBuilder } from './recurrenceValues';

type RecurrencePreviewProps = { form: UseFormReturn<EventValues>; startDate: string };

export function RecurrencePreview({ form, startDate }: RecurrencePreviewProps) {
  const { t } = useTranslation();
  const values = useWatch({ control: form.control, name: 'recurrence' });
  const buildRecurrence = useRecurrenceBuilder();
  const recurrence = buildRecurrence({ ...values, excludedDates: [] });
  const isValid = recurrence !== null && !findIntervalError(values.interval);
  const query = usePreviewRecurrenceQuery(isValid ? { startDate, recurrence } : skipToken);

  if (!isValid) return null;
  if (query.isError) {
    return <Notice icon="alert-circle-outline" tone="amber" message={describeError(query.error)} />;
  }
  // The previous dates stay until the new ones arrive, so that the form keeps its scroll position.
  if (!query.data) return <ActivityIndicator aria-label={t('states.loading')} />;

  const { dates } = query.data;
  const listOtherDates = (subset: string[]) => dates.filter((date) => !subset.includes(date));
  const includedDates = listOtherDates(values.excludedDates);
  return (
    <FieldFrame
      label={t('series.dateCount', { count: includedDates.length })}
      hint={t('series.previewHint')}
      error={includedDates.length === 0 ? t('errors.no_occurrences') : undefined}
    >
      <ToggleChips
        choices={dates.map((date) => ({ value: date, label: formatShortDate(date) }))}
        values={includedDates}
        onChange={(newDates) => form.setValue('recurrence.excludedDates', listOtherDates(newDates))}
      />
    </FieldFrame>
  );
}

import { useCalendars } from 'expo-localization';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useGetQuietHoursQuery, useSetQuietHoursMutation } from '../../api/notifications';
import type { QuietWindow } from '../../api/schema';
import { EditorScreen } from '../../components/forms/EditorScreen';
import { FormDateTimeField, FormSwitch } from '../../components/forms/FormFields';
import { RowGroup } from '../../components/layout/Card';
import { FallbackScreen } from '../../components/states/QueryFallback';
import { Caption } from '../../components/text/AppText';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useDraftForm } from '../../hooks/useDraftForm';
import { i18n } from '../../i18n';
import { closeScreen } from '../../utils/navigation';
import { addFieldError } from '../../utils/validation';
import { convertInstantToTime, convertTimeToInstant } from './quietHours';

const SCHEMA = z
  .object({ isEnabled: z.boolean(), start: z.string(), end: z.string() })
  .superRefine(({ isEnabled, start, end }, context) => {
    const isSameTime = convertInstantToTime(start) === convertInstantToTime(end);
    addFieldError(context, ['end'], isEnabled && isSameTime && i18n.t('quietHours.sameTime'));
  });

function QuietHoursForm({ quietWindow }: { quietWindow: QuietWindow | null }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const timeZone = useCalendars()[0].timeZone ?? 'UTC';
  const [setQuietHours] = useSetQuietHoursMutation();
  const form = useDraftForm({
    draftKey: 'quietHours',
    schema: SCHEMA,
    defaultValues: {
      isEnabled: quietWindow !== null,
      start: convertTimeToInstant(quietWindow?.quietStart ?? '22:00'),
      end: convertTimeToInstant(quietWindow?.quietEnd ?? '07:00'),
    },
    async onSubmit({ isEnabled, start, end }) {
      const newWindow = {
        quietStart: convertInstantToTime(start),
        quietEnd: convertInstantToTime(end),
        timeZone,
      };
      await setQuietHours({ window: isEnabled ? newWindow : null }).unwrap();
      closeScreen(navigation);
    },
  });
  const { control } = form;
  const isEnabled = useWatch({ control, name: 'isEnabled' });

  return (
    <EditorScreen title={t('quietHours.title')} submitLabel={t('common.save')} form={form}>
      <RowGroup>
        <FormSwitch
          control={control}
          name="isEnabled"
          label={t('quietHours.enable')}
          hint={t('quietHours.hint')}
        />
      </RowGroup>
      {isEnabled && (
        <>
          <FormDateTimeField control={control} name="start" mode="time" label={t('time.from')} />
          <FormDateTimeField control={control} name="end" mode="time" label={t('time.until')} />
          <Caption>{t('quietHours.timeZone', { timeZone })}</Caption>
        </>
      )}
    </EditorScreen>
  );
}

export function QuietHoursScreen() {
  const { t } = useTranslation();
  const query = useGetQuietHoursQuery();
  if (!query.currentData) return <FallbackScreen title={t('quietHours.title')} query={query} />;
  return <QuietHoursForm quietWindow={query.currentData.window} />;
}

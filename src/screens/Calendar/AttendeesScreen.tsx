import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useListAttendeesInfiniteQuery } from '../../api/events';
import type { RsvpAnswer } from '../../api/schema';
import { PersonList } from '../../components/content/PersonList';
import { SegmentedControl } from '../../components/inputs/SegmentedControl';
import { Header } from '../../components/layout/Header';
import { Screen } from '../../components/layout/Screen';
import type { ScreenProps } from '../../constants/routes';
import { RSVP_CHOICES } from './rsvpChoices';

export function AttendeesScreen({ route }: ScreenProps<'Attendees'>) {
  const { t } = useTranslation();
  const [answer, setAnswer] = useState<RsvpAnswer>('going');
  const query = useListAttendeesInfiniteQuery({ id: route.params.eventId, answer });
  const choices = RSVP_CHOICES.map(({ answer: value }) => ({
    value,
    label: t(`events.answers.${value}`),
  }));

  return (
    <Screen header={<Header title={t('events.attendees')} />}>
      <PersonList
        query={query}
        header={<SegmentedControl choices={choices} value={answer} onChange={setAnswer} />}
      />
    </Screen>
  );
}

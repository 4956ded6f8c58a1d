import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import type { EventDetail, RsvpAnswer } from '../../../api/schema';
import { useAppDispatch, useAppSelector } from '../../../hooks/useStore';
import { itemQueued, selectQueuedRsvp } from '../../../reducers/outbox';
import { playConfirmationHaptic } from '../../../utils/feedback';

function includesGuests(answer: RsvpAnswer | null): answer is 'going' | 'waitlisted' {
  return answer === 'going' || answer === 'waitlisted';
}

/** The member's answer and guests, including a change that still waits in the outbox. */
export function useOwnRsvp(event: EventDetail) {
  const dispatch = useAppDispatch();
  const queuedRsvp = useAppSelector((state) => selectQueuedRsvp(state, event.id));
  // Guests can be chosen first, so that the party is accepted or refused whole.
  const [draftGuestCount, setDraftGuestCount] = useState(0);
  const pendingRsvp = queuedRsvp?.failureCode ? undefined : queuedRsvp;
  const answer = pendingRsvp?.answer ?? event.myAnswer;
  const guestCount = includesGuests(answer)
    ? (pendingRsvp?.guestCount ?? event.myGuestCount)
    : draftGuestCount;
  const hasGuestChoice = event.maxGuestsPerMember > 0 || guestCount > 0;

  function queueAnswer(newAnswer: RsvpAnswer, newGuestCount = guestCount) {
    playConfirmationHaptic();
    dispatch(
      itemQueued({
        kind: 'rsvp',
        id: randomUUID(),
        eventId: event.id,
        subjectTitle: event.title,
        answer: newAnswer,
        ...(hasGuestChoice && includesGuests(newAnswer) && { guestCount: newGuestCount }),
      }),
    );
  }

  function setGuestCount(newGuestCount: number) {
    setDraftGuestCount(newGuestCount);
    if (includesGuests(answer)) queueAnswer(answer, newGuestCount);
  }

  return {
    answer,
    pendingAnswer: pendingRsvp?.answer,
    queuedRsvp,
    guestCount,
    hasGuestChoice,
    queueAnswer,
    setGuestCount,
  };
}

export type OwnRsvp = ReturnType<typeof useOwnRsvp>;

import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { EventDetail, RsvpAnswer } from '../../../api/schema';
import { useConfirm } from '../../../context/ConfirmContext';
import { useAppDispatch, useAppSelector } from '../../../hooks/useStore';
import { itemQueued, selectQueuedRsvp } from '../../../reducers/outbox';
import { playConfirmationHaptic } from '../../../utils/feedback';

function includesGuests(answer: RsvpAnswer | null): answer is 'going' | 'waitlisted' {
  return answer === 'going' || answer === 'waitlisted';
}

/** The member's answer and guests, including a change that still waits in the outbox. */
export function useOwnRsvp(event: EventDetail) {
  const { t } = useTranslation();
  const confirm = useConfirm();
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

  function confirmLeavingWaitlist(newAnswer: RsvpAnswer): Promise<boolean> {
    return confirm({
      title: t('waitlist.leaveTitle'),
      message: t('waitlist.leaveMessage', { answer: t(`events.answers.${newAnswer}`) }),
      confirmLabel: t('waitlist.leave'),
    });
  }

  async function chooseAnswer(newAnswer: RsvpAnswer) {
    const leavesWaitlist = answer === 'waitlisted' && ['maybe', 'no'].includes(newAnswer);
    if (leavesWaitlist && !(await confirmLeavingWaitlist(newAnswer))) return;
    queueAnswer(newAnswer);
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
    chooseAnswer,
    setGuestCount,
  };
}

export type OwnRsvp = ReturnType<typeof useOwnRsvp>;

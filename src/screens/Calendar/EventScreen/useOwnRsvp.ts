import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { EventDetail, RsvpAnswer } from '../../../api/schema';
import { useConfirm } from '../../../context/ConfirmContext';
import { useAppDispatch, useAppSelector } from '../../../hooks/useStore';
import { itemQueued, selectQueuedRsvp } from '../../../reducers/outbox';
import { hasStarted } from '../../../utils/events';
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

  /** Asks only where returning to the earlier answer would not undo the change. */
  async function confirmWithdrawal(newAnswer: 'maybe' | 'no'): Promise<boolean> {
    const answerLabel = t(`events.answers.${newAnswer}`);
    if (answer === 'waitlisted') {
      return confirm({
        title: t('waitlist.leaveTitle'),
        message: t('waitlist.leaveMessage', { answer: answerLabel }),
        confirmLabel: t('waitlist.leave'),
      });
    }
    if (answer === 'going' && event.waitlistCount > 0 && !hasStarted(event)) {
      return confirm({
        title: t('waitlist.releaseTitle'),
        message: t('waitlist.releaseMessage', { answer: answerLabel }),
        confirmLabel: t('waitlist.release'),
      });
    }
    return true;
  }

  async function chooseAnswer(newAnswer: RsvpAnswer) {
    if (includesGuests(newAnswer) || (await confirmWithdrawal(newAnswer))) queueAnswer(newAnswer);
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

import dayjs from 'dayjs';
import { useDraft } from '../../hooks/useDraft';
import { useAppSelector } from '../../hooks/useStore';
import { SIGN_IN_DRAFT_KEY } from '../../reducers/drafts';
import { selectProfile } from '../../reducers/session';

// The server enforces both limits, but refuses every code alike, so that a response does not
// reveal who is signing in. The phone therefore keeps its own count.
const CODE_LIFETIME_MINUTES = 10;
const MAX_WRONG_CODE_COUNT = 5;

type SignInDraft = { email: string; codeSentAt: number | null; wrongCodeCount: number };

/** Survives a restart, which choosing Arabic or a visit to the mail app can cause. */
export function useSignInProgress() {
  const previousEmail = useAppSelector(selectProfile)?.email;
  const draft = useDraft<SignInDraft>(SIGN_IN_DRAFT_KEY, {
    email: previousEmail ?? '',
    codeSentAt: null,
    wrongCodeCount: 0,
  });
  const { codeSentAt, wrongCodeCount } = draft.values;
  const isAwaitingCode =
    codeSentAt !== null && dayjs().diff(codeSentAt, 'minute') < CODE_LIFETIME_MINUTES;
  const needsNewCode = wrongCodeCount >= MAX_WRONG_CODE_COUNT;

  function recordSentCode(email: string) {
    // A new code shares the attempt limit of the codes that are still usable.
    const sharedCount = isAwaitingCode && !needsNewCode ? wrongCodeCount : 0;
    draft.updateValues({ email, codeSentAt: Date.now(), wrongCodeCount: sharedCount });
  }

  return {
    email: draft.values.email,
    codeSentAt,
    isAwaitingCode,
    needsNewCode,
    recordSentCode,
    recordWrongCode: () => draft.updateValues({ wrongCodeCount: wrongCodeCount + 1 }),
    changeEmail: (email: string) =>
      draft.updateValues({ email, codeSentAt: null, wrongCodeCount: 0 }),
  };
}

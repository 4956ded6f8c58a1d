import { useTranslation } from 'react-i18next';
import type { ActionResponse, AppealStatus } from '../../api/schema';
import { Notice } from '../../components/states/Notice';
import { Caption } from '../../components/text/AppText';
import { UserText } from '../../components/text/UserText';
import type { Tone } from '../../theme/colors';

const APPEAL_TONES: Record<AppealStatus | 'upheldEarlier', Tone> = {
  pending: 'amber',
  upheld: 'red',
  upheldEarlier: 'neutral',
  reversed: 'green',
};

export function AppealDetails({ action }: { action: ActionResponse }) {
  const { t } = useTranslation();
  const { appeal, appealRestriction } = action;
  if (!appeal) return null;

  const isWithdrawn = action.reversedAt !== null || action.isSuperseded;
  const status = appeal.status === 'upheld' && isWithdrawn ? 'upheldEarlier' : appeal.status;
  return (
    <>
      <Notice
        icon="scale-balance"
        tone={APPEAL_TONES[status]}
        message={t(`appeals.statuses.${status}`)}
      />
      <UserText>{appeal.text}</UserText>
      {appealRestriction && <Caption>{t(`appeals.restrictions.${appealRestriction}`)}</Caption>}
    </>
  );
}

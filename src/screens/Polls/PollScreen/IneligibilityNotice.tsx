import { useTranslation } from 'react-i18next';
import type { PollDetail } from '../../../api/schema';
import { RosterMatchPrompt } from '../../../components/content/RosterMatchCard';
import { Notice } from '../../../components/states/Notice';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useCommunity } from '../../../hooks/useCommunities';

const APPEARANCE = { icon: 'information-outline', tone: 'amber' } as const;

/** A member whose address is on the roster can link their own account, and so can an organizer. */
function UnlinkedNotice({ rootId }: { rootId: string }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const canManageRoster = useCommunity(rootId)?.canManage;
  const notice = (
    <Notice
      {...APPEARANCE}
      message={t(canManageRoster ? 'electorates.linkYourself' : 'electorates.reasons.not_linked')}
      actionLabel={canManageRoster ? t('roster.title') : undefined}
      onAction={() => navigation.navigate('Roster', { communityId: rootId })}
    />
  );
  return <RosterMatchPrompt communityId={rootId} fallback={notice} />;
}

export function IneligibilityNotice({ poll }: { poll: PollDetail }) {
  const { t } = useTranslation();
  const rootId = useCommunity(poll.communityId)?.rootId;
  const reason = poll.ineligibilityReason;
  if (reason === 'not_linked' && rootId) return <UnlinkedNotice rootId={rootId} />;

  const message = reason ? t(`electorates.reasons.${reason}`) : t('errors.not_eligible');
  return <Notice {...APPEARANCE} message={message} />;
}

import { useTranslation } from 'react-i18next';
import { useGetOwnRosterStatusQuery, useGetRosterSummaryQuery } from '../../api/roster';
import type { OwnRosterEntry } from '../../api/schema';
import { RosterMatchPrompt } from '../../components/content/RosterMatchCard';
import { IconTile } from '../../components/graphics/Tile';
import { RowGroup } from '../../components/layout/Card';
import { ListRow } from '../../components/layout/ListRow';
import { Caption } from '../../components/text/AppText';
import type { CommunityTabProps } from '../../constants/routes';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useCommunityLabel } from '../../hooks/useCommunities';
import { i18n } from '../../i18n';
import { formatUserName } from '../../i18n/formatNames';
import { joinDetails } from '../../i18n/joinDetails';
import { isolateDirection } from '../../utils/text';
import { getEntryPerson } from './entryTexts';

function describeVote(entry: OwnRosterEntry): string {
  if (entry.isDesignatedVoter) return i18n.t('roster.ownDesignation');
  if (!entry.hasHouseholdVoter) {
    return i18n.t(entry.isVoting ? 'roster.canVote' : 'roster.nonVoting');
  }
  const voter = getEntryPerson({ displayName: entry.householdVoterName });
  return joinDetails(
    !entry.isVoting && i18n.t('roster.nonVoting'),
    i18n.t('roster.otherDesignation', { name: isolateDirection(formatUserName(voter)) }),
  );
}

function OwnEntryRow({ entry }: { entry: OwnRosterEntry }) {
  const { t } = useTranslation();
  const subCommunityLabel = useCommunityLabel(entry.subCommunityId ?? undefined);
  return (
    <ListRow
      leading={<IconTile icon="card-account-details-outline" tone="green" />}
      title={t('roster.ownEntry')}
      subtitle={joinDetails(entry.displayName, entry.household, subCommunityLabel, entry.email)}
    >
      <Caption color="green">{describeVote(entry)}</Caption>
    </ListRow>
  );
}

/** The roster's part of the Members tab. It renders nothing in a community without a roster. */
export function RosterOverview({ community }: CommunityTabProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const communityId = community.rootId;
  const ownEntry = useGetOwnRosterStatusQuery(communityId).currentData?.entry;
  const { currentData: summary } = useGetRosterSummaryQuery(communityId, {
    skip: !community.canManage || community.parentId !== null,
  });

  return (
    <>
      <RosterMatchPrompt communityId={communityId} />
      <RowGroup>
        {summary && summary.entryCount > 0 && (
          <ListRow
            leading={<IconTile icon="clipboard-list-outline" tone="primary" />}
            title={t('roster.title')}
            subtitle={t('roster.organizersOnly')}
            onPress={() => navigation.navigate('Roster', { communityId })}
          />
        )}
        {ownEntry && <OwnEntryRow entry={ownEntry} />}
      </RowGroup>
    </>
  );
}

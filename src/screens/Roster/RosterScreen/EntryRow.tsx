import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { RosterEntryResponse } from '../../../api/schema';
import { PersonRow } from '../../../components/content/PersonRow';
import { Badge } from '../../../components/graphics/Badge';
import { RowGroupItem } from '../../../components/layout/Card';
import { SectionTitle } from '../../../components/text/SectionTitle';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useCommunityLabel } from '../../../hooks/useCommunities';
import { joinDetails } from '../../../i18n/joinDetails';
import { GAP } from '../../../theme/metrics';
import { describeAccountStatus, getEntryPerson } from '../entryTexts';

/** A longer label would leave no room for the name. */
const MAX_BADGE_LABEL_LENGTH = 6;

type EntryRowProps = {
  entry: RosterEntryResponse;
  isFirstOfHousehold: boolean;
  isLastOfHousehold: boolean;
};

export function EntryRow({ entry, isFirstOfHousehold, isLastOfHousehold }: EntryRowProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const subCommunityLabel = useCommunityLabel(entry.subCommunityId ?? undefined);
  const { household } = entry;

  function renderBadge() {
    if (!entry.isVoting) return <Badge tone="neutral" label={t('roster.nonVoting')} />;
    if (!entry.isDesignatedVoter || !household) return null;
    const isLabelShort = household.length <= MAX_BADGE_LABEL_LENGTH;
    return (
      <Badge
        icon="vote-outline"
        label={isLabelShort ? t('roster.votesFor', { household }) : t('roster.votes')}
      />
    );
  }

  return (
    <View style={isLastOfHousehold && styles.lastRow}>
      {isFirstOfHousehold && (
        <View style={styles.heading}>
          <SectionTitle title={household ?? t('roster.filters.no_household')} />
        </View>
      )}
      <RowGroupItem isFirst={isFirstOfHousehold} isLast={isLastOfHousehold}>
        <PersonRow
          user={getEntryPerson(entry)}
          subtitle={joinDetails(subCommunityLabel, describeAccountStatus(entry))}
          badge={renderBadge()}
          onPress={() => navigation.navigate('RosterEntry', { entryId: entry.id })}
        />
      </RowGroupItem>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { paddingBottom: 8 },
  lastRow: { paddingBottom: GAP },
});

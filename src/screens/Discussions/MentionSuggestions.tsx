import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useListMembersInfiniteQuery } from '../../api/memberships';
import { flattenPages } from '../../api/paging';
import type { Member, MentionedMember } from '../../api/schema';
import { Touchable } from '../../components/buttons/Touchable';
import { Byline } from '../../components/content/PersonRow';
import { Caption } from '../../components/text/AppText';
import { useSession } from '../../context/SessionContext';
import { useCommunityNames } from '../../hooks/useCommunities';
import { formatUserName } from '../../i18n/formatNames';
import { joinDetails } from '../../i18n/joinDetails';
import { TOUCH_TARGET } from '../../theme/metrics';
import { describeError } from '../../utils/errors';

/** As many as fit between the header and the keyboard of a small phone. */
const SUGGESTION_COUNT = 3;

type SelectionHandler = { onSelect(mention: MentionedMember): void };

function Suggestion({ member, onSelect }: SelectionHandler & { member: Member }) {
  const { t } = useTranslation();
  const communityNames = useCommunityNames(member.subCommunityIds);
  return (
    <Touchable
      aria-label={t('mentions.mentionNamed', { name: formatUserName(member) })}
      style={styles.suggestion}
      onPress={() => onSelect({ userId: member.userId, name: member.displayName })}
    >
      <Byline user={member} detail="">
        <Caption numberOfLines={1} style={styles.communityNames}>
          {joinDetails(...communityNames)}
        </Caption>
      </Byline>
    </Touchable>
  );
}

type MentionSuggestionsProps = SelectionHandler & { communityId: string; query: string };

export function MentionSuggestions({ communityId, query, onSelect }: MentionSuggestionsProps) {
  const { profile } = useSession();
  const { data, error } = useListMembersInfiniteQuery({ communityId, query });
  if (error) return <Caption>{describeError(error)}</Caption>;

  // The directory also matches the middle of a word, so "Ir" finds Girard as well as Irina.
  const getRank = ({ displayName }: Member) =>
    ` ${displayName}`.toLowerCase().includes(` ${query}`.toLowerCase()) ? 0 : 1;

  return (
    <View aria-live="polite">
      {flattenPages(data)
        .filter(({ userId }) => userId !== profile?.id)
        .sort((first, second) => getRank(first) - getRank(second))
        .slice(0, SUGGESTION_COUNT)
        .map((member) => (
          <Suggestion key={member.userId} member={member} onSelect={onSelect} />
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  suggestion: { justifyContent: 'center', minHeight: TOUCH_TARGET },
  communityNames: { maxWidth: '35%' },
});

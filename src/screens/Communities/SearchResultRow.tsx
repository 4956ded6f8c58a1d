import { useTranslation } from 'react-i18next';
import { Text, useWindowDimensions } from 'react-native';
import type { ExcerptSegment, SearchResult, SearchResultType } from '../../api/schema';
import { IconTile } from '../../components/graphics/Tile';
import { ListRow } from '../../components/layout/ListRow';
import { Caption } from '../../components/text/AppText';
import { FEATURE_ICONS, MINUTES_ICON, type TonedIcon } from '../../constants/icons';
import { useCommunityLabel } from '../../hooks/useCommunities';
import { useOpenContent } from '../../hooks/useOpenContent';
import { usePushScreen } from '../../hooks/usePushScreen';
import { formatAge } from '../../i18n/formatDates';
import { formatThreadTitle } from '../../i18n/formatNames';
import { joinDetails } from '../../i18n/joinDetails';
import { useColors } from '../../theme/themes';
import { isRtlText } from '../../utils/text';

const EXCERPT_LINE_COUNT = 2;
const RESULT_ICONS: Record<SearchResultType, TonedIcon> = {
  announcement: FEATURE_ICONS.announcements,
  poll: FEATURE_ICONS.polls,
  thread: FEATURE_ICONS.discussions,
  event: FEATURE_ICONS.events,
  file: { ...FEATURE_ICONS.files, icon: 'file-document-outline' },
  directory: FEATURE_ICONS.files,
  minutes: MINUTES_ICON,
};

function Excerpt({ segments }: { segments: ExcerptSegment[] }) {
  const colors = useColors();
  // With larger text, a fixed line count would cut off the match.
  const lineCount = Math.ceil(EXCERPT_LINE_COUNT * useWindowDimensions().fontScale);
  const isRtl = isRtlText(segments.map(({ text }) => text).join(''));
  const matchStyle = { color: colors.amber, backgroundColor: colors.amberContainer };
  return (
    <Caption
      color="text"
      numberOfLines={lineCount}
      style={{ writingDirection: isRtl ? 'rtl' : 'ltr' }}
    >
      {segments.map(({ text, isMatch }, index) => (
        <Text key={index} style={isMatch && matchStyle}>
          {text}
        </Text>
      ))}
    </Caption>
  );
}

export function SearchResultRow({ result }: { result: SearchResult }) {
  const { t } = useTranslation();
  const openContent = useOpenContent();
  const pushScreen = usePushScreen();
  const { type, id, title, excerpt, postId, communityId, createdAt } = result;
  const communityLabel = useCommunityLabel(communityId);

  function openResult() {
    if (type === 'directory') pushScreen('Directory', { communityId, directoryId: id });
    else if (postId) pushScreen('Thread', { threadId: id, postId });
    else openContent(type, id);
  }

  return (
    <ListRow
      leading={<IconTile {...RESULT_ICONS[type]} />}
      title={formatThreadTitle(title)}
      onPress={openResult}
    >
      {excerpt.length > 0 && <Excerpt segments={excerpt} />}
      <Caption>
        {joinDetails(t(`contentTypes.${type}`), communityLabel, formatAge(createdAt))}
      </Caption>
    </ListRow>
  );
}

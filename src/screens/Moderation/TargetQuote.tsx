import { useTranslation } from 'react-i18next';
import type { ReportedItem, ReportedText, Target, TargetType } from '../../api/schema';
import { FileTile } from '../../components/content/FileTile';
import { Byline } from '../../components/content/PersonRow';
import { ImageGrid } from '../../components/images/ImageGrid';
import { RowGroup } from '../../components/layout/Card';
import { ListRow } from '../../components/layout/ListRow';
import { Quote } from '../../components/layout/Quote';
import { Caption } from '../../components/text/AppText';
import { UserText } from '../../components/text/UserText';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useCommunity, useFormatCommunityName } from '../../hooks/useCommunities';
import { formatAge } from '../../i18n/formatDates';
import { joinDetails } from '../../i18n/joinDetails';

type TargetQuoteProps = Pick<
  ReportedItem,
  'target' | 'targetType' | 'affectedUser' | 'communityId'
>;

function TargetText({ type, title, body, images }: ReportedText & { type: TargetType }) {
  return (
    <>
      {title !== '' && type !== 'post' && <UserText variant="label">{title}</UserText>}
      {body !== '' && <UserText>{body}</UserText>}
      <ImageGrid images={images} />
    </>
  );
}

function FileLink({ target: { id, title } }: { target: Target }) {
  const navigation = useAppNavigation();
  return (
    <RowGroup>
      <ListRow
        leading={<FileTile name={title} />}
        title={title}
        onPress={() => navigation.navigate('File', { fileId: id })}
      />
    </RowGroup>
  );
}

export function TargetQuote({ target, targetType, affectedUser, communityId }: TargetQuoteProps) {
  const { t } = useTranslation();
  const community = useCommunity(communityId);
  const formatName = useFormatCommunityName();
  const threadTitle = targetType === 'post' && target?.title;
  const hasAge = targetType !== 'user' && targetType !== 'comment';
  const detail = joinDetails(
    threadTitle || t(`contentTypes.${targetType}`),
    community?.parentId && formatName(community),
    hasAge && target && formatAge(target.createdAt),
  );

  function renderContent() {
    // A comment has no body after its voter has replaced it in an anonymous poll.
    if (!target || (targetType === 'comment' && target.body === '')) {
      return <Caption>{t('errors.not_found')}</Caption>;
    }
    return targetType === 'file' ? <FileLink target={target} /> : <TargetText {...target} />;
  }

  return (
    <Quote>
      {targetType === 'comment' ? (
        <Caption>{detail}</Caption>
      ) : (
        <Byline user={affectedUser} detail={detail} />
      )}
      {target?.reportedText && (
        <>
          <Caption color="red">{t('moderation.asReported')}</Caption>
          <TargetText type={targetType} {...target.reportedText} />
          <Caption>{t('moderation.afterEditing')}</Caption>
        </>
      )}
      {renderContent()}
    </Quote>
  );
}

import { useTranslation } from 'react-i18next';
import type { ReportedItem } from '../../api/schema';
import { TextLink } from '../../components/buttons/TextLink';
import { Byline } from '../../components/content/PersonRow';
import { Quote } from '../../components/layout/Quote';
import { Caption } from '../../components/text/AppText';
import { UserText } from '../../components/text/UserText';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useCommunity } from '../../hooks/useCommunities';
import { formatAge } from '../../i18n/formatDates';
import { joinDetails } from '../../i18n/joinDetails';

type TargetQuoteProps = Pick<
  ReportedItem,
  'target' | 'targetType' | 'affectedUser' | 'communityId'
>;

export function TargetQuote({ target, targetType, affectedUser, communityId }: TargetQuoteProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const community = useCommunity(communityId);
  const threadTitle = targetType === 'post' && target?.title;
  const detail = joinDetails(
    threadTitle || t(`contentTypes.${targetType}`),
    community?.parentId && community.name,
    targetType !== 'user' && target && formatAge(target.createdAt),
  );

  return (
    <Quote>
      <Byline user={affectedUser} detail={detail} />
      {!target && <Caption>{t('errors.not_found')}</Caption>}
      {target?.title && !threadTitle ? <UserText variant="label">{target.title}</UserText> : null}
      {target?.body ? <UserText>{target.body}</UserText> : null}
      {target?.type === 'file' && (
        <TextLink
          label={t('moderation.openFile')}
          onPress={() => navigation.navigate('File', { fileId: target.id })}
        />
      )}
    </Quote>
  );
}

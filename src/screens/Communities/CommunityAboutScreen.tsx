import { useTranslation } from 'react-i18next';
import { useListMembersInfiniteQuery } from '../../api/memberships';
import { flattenPages } from '../../api/paging';
import { Button } from '../../components/buttons/Button';
import { CommunityLoader } from '../../components/content/CommunityLoader';
import { PersonRow } from '../../components/content/PersonRow';
import { CoverCard } from '../../components/covers/CoverCard';
import { RoleBadge } from '../../components/graphics/Badge';
import { Column, Row } from '../../components/layout/Flex';
import { Header } from '../../components/layout/Header';
import { Screen } from '../../components/layout/Screen';
import { ScrollBody } from '../../components/layout/ScrollBody';
import { PagedList } from '../../components/states/PagedList';
import { AppText, Caption } from '../../components/text/AppText';
import { SectionTitle } from '../../components/text/SectionTitle';
import { UserText } from '../../components/text/UserText';
import type { CommunityTabProps, ScreenProps } from '../../constants/routes';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useFormatCommunityName } from '../../hooks/useCommunities';
import { useCommunityCover } from '../../hooks/useCovers';

function Introduction({ community }: CommunityTabProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const formatName = useFormatCommunityName();
  const cover = useCommunityCover(community);
  const { id, description, memberCount } = community;
  return (
    <CoverCard cover={cover}>
      <Column gap={0}>
        <AppText variant="headline">{formatName(community)}</AppText>
        {memberCount !== null && <Caption>{t('members.count', { count: memberCount })}</Caption>}
      </Column>
      {description !== '' && <UserText selectable>{description}</UserText>}
      {community.canManage && !community.isArchived && (
        <Row wrap gap={8}>
          <Button
            fill
            isCompact
            variant="tonal"
            icon="image-outline"
            label={t('covers.change')}
            onPress={() => navigation.navigate('CoverEditor', { communityId: id })}
          />
          <Button
            fill
            isCompact
            variant="tonal"
            icon="pencil-outline"
            label={t('common.edit')}
            onPress={() => navigation.navigate('CommunitySettings', { communityId: id })}
          />
        </Row>
      )}
    </CoverCard>
  );
}

function StaffList({ community }: CommunityTabProps) {
  const { t } = useTranslation();
  const query = useListMembersInfiniteQuery({ communityId: community.id, staffOnly: true });
  const staff = flattenPages(query.currentData);
  return (
    <PagedList
      layout="rows"
      query={query}
      items={[
        ...staff.filter(({ role }) => role === 'organizer'),
        ...staff.filter(({ role }) => role !== 'organizer'),
      ]}
      getKey={(member) => member.userId}
      renderItem={(member) => <PersonRow user={member} badge={<RoleBadge role={member.role} />} />}
      header={
        <>
          <Introduction community={community} />
          <SectionTitle title={t('communityAbout.staff')} />
        </>
      }
      empty={null}
    />
  );
}

export function CommunityAboutScreen({ route }: ScreenProps<'CommunityAbout'>) {
  const { t } = useTranslation();
  return (
    <CommunityLoader communityId={route.params.communityId}>
      {(community) => (
        <Screen header={<Header title={t('communityAbout.title')} />}>
          {community.role || community.canModerate ? (
            <StaffList community={community} />
          ) : (
            <ScrollBody>
              <Introduction community={community} />
            </ScrollBody>
          )}
        </Screen>
      )}
    </CommunityLoader>
  );
}

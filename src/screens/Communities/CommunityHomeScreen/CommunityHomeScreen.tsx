import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../../components/buttons/IconButton';
import { ArchivedNotice } from '../../../components/content/ArchivedNotice';
import { CommunityAvatar } from '../../../components/graphics/Avatar';
import { AddChip, ChipRow } from '../../../components/inputs/ChipRow';
import { Column, Row } from '../../../components/layout/Flex';
import { Header } from '../../../components/layout/Header';
import { Screen } from '../../../components/layout/Screen';
import { AppText, Caption } from '../../../components/text/AppText';
import type { CommunityTabProps } from '../../../constants/routes';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import {
  useCommunityTree,
  useDefaultParent,
  useFormatCommunityName,
} from '../../../hooks/useCommunities';
import { useIsNarrow } from '../../../hooks/useIsNarrow';
import { SCREEN_MARGIN } from '../../../theme/metrics';
import { CommunityMenu } from './CommunityMenu';
import { NonMemberPanel } from './NonMemberPanel';

type CommunityHomeScreenProps = PropsWithChildren<
  CommunityTabProps & { onSelectCommunity(communityId: string): void }
>;

/** The header and sub-community chips around a community's tabs, which arrive as `children`. */
export function CommunityHomeScreen({
  community,
  onSelectCommunity,
  children,
}: CommunityHomeScreenProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const isNarrow = useIsNarrow();
  const isMember = community.role !== null;
  const defaultParent = useDefaultParent(community.id);
  const formatName = useFormatCommunityName();
  const chips = useCommunityTree(community.id)
    .filter(({ id, isArchived }) => !isArchived || id === community.id)
    .map((listed) => ({
      value: listed.id,
      label: listed.parentId ? formatName(listed) : t('communities.everyone'),
    }));

  const header = (
    <>
      <Header>
        <Row fill gap={10}>
          {!isNarrow && <CommunityAvatar name={community.name} size={38} />}
          <Column gap={0} fill>
            <AppText variant="title" role="heading" numberOfLines={1}>
              {formatName(community)}
            </AppText>
            {community.memberCount !== null && (
              <Caption numberOfLines={1}>
                {t('members.count', { count: community.memberCount })}
              </Caption>
            )}
          </Column>
        </Row>
        {isMember && (
          <IconButton
            icon="magnify"
            label={t('search.title')}
            onPress={() => navigation.navigate('Search', { communityId: community.id })}
          />
        )}
        <CommunityMenu community={community} />
      </Header>
      {(chips.length > 1 || defaultParent) && (
        <ChipRow choices={chips} value={community.id} onChange={onSelectCommunity}>
          {defaultParent && (
            <AddChip
              label={t('communities.newSubCommunity')}
              onPress={() =>
                navigation.navigate('SubCommunityEditor', { communityId: defaultParent.id })
              }
            />
          )}
        </ChipRow>
      )}
      {community.isArchived && (
        <View style={styles.notice}>
          <ArchivedNotice />
        </View>
      )}
    </>
  );

  return (
    <Screen hasTabBar={isMember} header={header}>
      {isMember ? children : <NonMemberPanel community={community} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  notice: { paddingHorizontal: SCREEN_MARGIN, paddingBottom: 8 },
});

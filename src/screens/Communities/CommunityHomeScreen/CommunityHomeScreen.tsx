import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ArchivedNotice } from '../../../components/content/ArchivedNotice';
import { AddChip, ChipRow } from '../../../components/inputs/ChipRow';
import { Screen } from '../../../components/layout/Screen';
import type { CommunityTabProps } from '../../../constants/routes';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import {
  useCommunityTree,
  useDefaultParent,
  useFormatCommunityName,
} from '../../../hooks/useCommunities';
import { SCREEN_MARGIN } from '../../../theme/metrics';
import { CommunityHeader } from './CommunityHeader';
import { NonMemberPanel } from './NonMemberPanel';

type CommunityHomeScreenProps = PropsWithChildren<
  CommunityTabProps & { isHeaderExpanded: boolean; onSelectCommunity(communityId: string): void }
>;

/** The header and sub-community chips around a community's tabs, which arrive as `children`. */
export function CommunityHomeScreen({
  community,
  isHeaderExpanded,
  onSelectCommunity,
  children,
}: CommunityHomeScreenProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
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
      <CommunityHeader community={community} isExpanded={isHeaderExpanded} />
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

import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDismissChecklistMutation } from '../../api/identity';
import type { Checklist, CommunityResponse } from '../../api/schema';
import { IconButton } from '../../components/buttons/IconButton';
import { Touchable } from '../../components/buttons/Touchable';
import { CoverCard } from '../../components/covers/CoverCard';
import { Icon } from '../../components/graphics/Icon';
import { ProgressBar } from '../../components/graphics/ProgressBar';
import { Tile } from '../../components/graphics/Tile';
import { Column, Row } from '../../components/layout/Flex';
import { AppText, Caption } from '../../components/text/AppText';
import { useAction } from '../../hooks/useAction';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useRootCommunities } from '../../hooks/useCommunities';
import { useCommunityCover } from '../../hooks/useCovers';
import { formatNumber } from '../../i18n/formatNumbers';
import { GAP, TOUCH_TARGET } from '../../theme/metrics';
import { AnimatedItem } from './AnimatedItem';
import { useOpenChecklist } from './useOpenChecklist';

const STEPS = [
  { name: 'hasCover', routeName: 'CoverEditor' },
  { name: 'hasMembers', routeName: 'Invite' },
  { name: 'hasAnnouncement', routeName: 'AnnouncementEditor' },
  { name: 'hasPoll', routeName: 'PollEditor' },
] as const;

type StepRowProps = { name: keyof Checklist; number: number; isDone: boolean; onPress(): void };

function StepRow({ name, number, isDone, onPress }: StepRowProps) {
  const { t } = useTranslation();
  const title = t(`checklist.steps.${name}.title`);
  if (isDone) {
    return (
      <View accessible aria-label={t('checklist.done', { step: title })} style={styles.step}>
        <Tile isRound size={32} background="greenContainer">
          <Icon name="check" color="green" size={18} />
        </Tile>
        <AppText variant="label" color="neutral" fill>
          {title}
        </AppText>
      </View>
    );
  }
  return (
    <Touchable style={styles.step} onPress={onPress}>
      <Tile isRound size={32} background="primaryContainer">
        <AppText aria-hidden variant="captionStrong" color="primary" allowFontScaling={false}>
          {formatNumber(number)}
        </AppText>
      </Tile>
      <Column gap={0} fill>
        <AppText variant="label">{title}</AppText>
        <Caption>{t(`checklist.steps.${name}.hint`)}</Caption>
      </Column>
      <Icon name="chevron-right" color="neutral" />
    </Touchable>
  );
}

function ChecklistCard({ community }: { community: CommunityResponse }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const cover = useCommunityCover(community);
  const checklist = useOpenChecklist(community);
  const [dismissChecklist] = useDismissChecklistMutation();
  const dismissal = useAction(() => dismissChecklist(community.id).unwrap());

  if (!checklist) return null;
  const doneCount = STEPS.filter(({ name }) => checklist[name]).length;
  return (
    <AnimatedItem>
      <CoverCard cover={cover}>
        <Row gap={0} style={styles.heading}>
          <AppText variant="title" role="heading" fill>
            {t('checklist.title', { name: community.name })}
          </AppText>
          <IconButton
            icon="close"
            color="neutral"
            label={t('checklist.dismiss')}
            onPress={dismissal.run}
          />
        </Row>
        <ProgressBar color="green" share={doneCount / STEPS.length} />
        <Column gap={0}>
          {STEPS.map(({ name, routeName }, index) => (
            <StepRow
              key={name}
              name={name}
              number={index + 1}
              isDone={checklist[name]}
              onPress={() => navigation.navigate(routeName, { communityId: community.id })}
            />
          ))}
        </Column>
      </CoverCard>
    </AnimatedItem>
  );
}

/** The first steps in each community that the user has started, or only in `rootId`. */
export function SetupChecklists({ rootId }: { rootId?: string }) {
  return useRootCommunities()
    .filter(({ id, hasChecklist }) => hasChecklist && (!rootId || id === rootId))
    .map((community) => <ChecklistCard key={community.id} community={community} />);
}

const styles = StyleSheet.create({
  heading: { marginVertical: -8, marginEnd: -12 },
  step: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: GAP,
    minHeight: TOUCH_TARGET,
    paddingVertical: 6,
  },
});

import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import {
  useCreateCalendarFeedMutation,
  useGetCalendarFeedQuery,
  useRevokeCalendarFeedMutation,
} from '../../api/events';
import { Button } from '../../components/buttons/Button';
import { Card } from '../../components/layout/Card';
import { Header } from '../../components/layout/Header';
import { Quote } from '../../components/layout/Quote';
import { Screen } from '../../components/layout/Screen';
import { ScrollBody } from '../../components/layout/ScrollBody';
import { EmptyState } from '../../components/states/EmptyState';
import { Notice } from '../../components/states/Notice';
import { QueryFallback } from '../../components/states/QueryFallback';
import { AppText } from '../../components/text/AppText';
import { UserText } from '../../components/text/UserText';
import type { ScreenProps } from '../../constants/routes';
import { useAction } from '../../hooks/useAction';
import { useCommunity, useCommunityNames, useCommunityTree } from '../../hooks/useCommunities';
import { useConfirmedAction } from '../../hooks/useConfirmedAction';
import { joinDetails } from '../../i18n/joinDetails';
import { copyText } from '../../utils/clipboard';
import { openExternalLink } from '../../utils/externalLinks';

function OmittedCommunitiesNotice({ communityId }: { communityId: string }) {
  const { t } = useTranslation();
  const omittedIds = useCommunityTree(communityId)
    .filter(({ parentId, rootId }) => parentId === communityId || rootId === communityId)
    .filter(({ role, calendarFeedEnabled }) => role !== null && !calendarFeedEnabled)
    .map(({ id }) => id);
  const names = joinDetails(...useCommunityNames(omittedIds));
  if (names === '') return null;
  return (
    <Notice
      icon="information-outline"
      tone="blue"
      message={t('communities.omittedFromFeed', { names })}
    />
  );
}

function FeedLink({ communityId, url }: { communityId: string; url: string }) {
  const { t } = useTranslation();
  const [revokeFeed] = useRevokeCalendarFeedMutation();
  const confirmLabel = t('calendarFeed.revoke');
  const revoke = useConfirmedAction(
    {
      title: t('calendarFeed.revokeTitle'),
      message: t('calendarFeed.revokeMessage'),
      confirmLabel,
    },
    () => revokeFeed(communityId).unwrap(),
  );
  const subscribe = useAction(() => openExternalLink(url.replace(/^https?:/, 'webcal:')));
  // Android has no built-in handler for webcal links.
  const canSubscribe = Platform.OS === 'ios';

  return (
    <>
      {canSubscribe && (
        <Button icon="calendar-plus" label={t('calendarFeed.subscribe')} onPress={subscribe.run} />
      )}
      <Card>
        <AppText>{t('calendarFeed.instructions')}</AppText>
        <Quote>
          <UserText variant="caption" selectable>
            {url}
          </UserText>
        </Quote>
        <Button
          variant={canSubscribe ? 'tonal' : 'filled'}
          icon="content-copy"
          label={t('calendarFeed.copy')}
          onPress={() => copyText(url)}
        />
      </Card>
      <OmittedCommunitiesNotice communityId={communityId} />
      <Notice icon="key-outline" tone="amber" message={t('calendarFeed.warning')} />
      <Button variant="danger" label={confirmLabel} onPress={revoke.run} />
    </>
  );
}

export function CalendarFeedScreen({ route, navigation }: ScreenProps<'CalendarFeed'>) {
  const { t } = useTranslation();
  const { communityId } = route.params;
  const community = useCommunity(communityId);
  const query = useGetCalendarFeedQuery(communityId);
  const [createFeed] = useCreateCalendarFeedMutation();
  const create = useAction(() => createFeed(communityId).unwrap());

  function renderContent() {
    if (!query.currentData) return <QueryFallback query={query} />;
    if (!community?.calendarFeedEnabled) {
      return (
        <EmptyState
          icon="calendar-lock"
          tone="neutral"
          title={t('calendarFeed.disabledTitle')}
          message={t('calendarFeed.disabledMessage')}
        >
          {community?.canManage && (
            <Button
              label={t('communities.settings')}
              onPress={() => navigation.navigate('CommunitySettings', { communityId })}
            />
          )}
        </EmptyState>
      );
    }
    if (query.currentData.url) {
      return <FeedLink communityId={communityId} url={query.currentData.url} />;
    }
    return (
      <EmptyState
        icon="calendar-sync"
        tone="green"
        title={t('calendarFeed.emptyTitle')}
        message={t('calendarFeed.emptyMessage')}
      >
        <Button label={t('calendarFeed.create')} isBusy={create.isBusy} onPress={create.run} />
      </EmptyState>
    );
  }

  return (
    <Screen header={<Header title={t('calendarFeed.title')} />}>
      <ScrollBody>{renderContent()}</ScrollBody>
    </Screen>
  );
}

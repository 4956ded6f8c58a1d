import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { baseApi } from '../../api/baseApi';
import { useReplaceInviteCodeMutation } from '../../api/communities';
import { Button } from '../../components/buttons/Button';
import { CommunityLoader } from '../../components/content/CommunityLoader';
import { QrCode } from '../../components/graphics/QrCode';
import { Card } from '../../components/layout/Card';
import { Row } from '../../components/layout/Flex';
import { Header } from '../../components/layout/Header';
import { Screen } from '../../components/layout/Screen';
import { ScrollBody } from '../../components/layout/ScrollBody';
import { Notice } from '../../components/states/Notice';
import { AppText, Caption } from '../../components/text/AppText';
import type { CommunityTabProps, ScreenProps } from '../../constants/routes';
import { useAction } from '../../hooks/useAction';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useConfirmedAction } from '../../hooks/useConfirmedAction';
import { useAppDispatch } from '../../hooks/useStore';
import { copyText } from '../../utils/clipboard';
import { JoinRequestsLink } from './JoinRequestsLink';
import { PosterButton } from './PosterButton';
import { useInvitation } from './useInvitation';

function Invitation({ community }: CommunityTabProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { code, groupedCode, link, expiryLabel, isExpired, share } = useInvitation(community);
  const [replaceInviteCode] = useReplaceInviteCodeMutation();
  const requestNewCode = () => replaceInviteCode(community.id).unwrap();
  const renew = useAction(requestNewCode);
  const replace = useConfirmedAction(
    {
      title: t('invites.replaceTitle'),
      message: t('invites.replaceMessage'),
      confirmLabel: t('invites.replace'),
    },
    requestNewCode,
  );

  return (
    <Screen
      header={<Header title={t('invites.title')} />}
      footer={
        isExpired ? (
          <Button
            icon="refresh"
            label={t('invites.newCode')}
            isBusy={renew.isBusy}
            onPress={renew.run}
          />
        ) : (
          <Button icon="share-variant-outline" label={t('invites.share')} onPress={share.run} />
        )
      }
    >
      <ScrollBody>
        <Card style={styles.card}>
          <AppText variant="title" align="center">
            {community.name}
          </AppText>
          <View style={isExpired && styles.expired}>
            <QrCode value={link} label={t('invites.qrCode')} />
          </View>
          <AppText variant="display" color="primary" align="center" style={styles.code}>
            {groupedCode}
          </AppText>
          <Caption color={isExpired ? 'red' : 'neutral'} align="center">
            {expiryLabel}
          </Caption>
        </Card>
        {!isExpired && (
          <Row wrap gap={8}>
            <Button
              fill
              variant="tonal"
              icon="content-copy"
              label={t('invites.copy')}
              onPress={() => copyText(code)}
            />
            <Button
              fill
              variant="tonal"
              icon="refresh"
              label={t('invites.newCode')}
              isBusy={replace.isBusy}
              onPress={replace.run}
            />
          </Row>
        )}
        {!isExpired && <PosterButton community={community} />}
        <JoinRequestsLink communityId={community.id} />
        {community.requiresApproval ? (
          <Notice icon="shield-check-outline" tone="blue" message={t('join.approvalNeeded')} />
        ) : (
          <Notice
            icon="lock-open-variant-outline"
            tone="amber"
            message={t('invites.anyoneCanJoin')}
            actionLabel={t('communities.settings')}
            onAction={() => navigation.navigate('CommunitySettings', { communityId: community.id })}
          />
        )}
      </ScrollBody>
    </Screen>
  );
}

export function InviteScreen({ route }: ScreenProps<'Invite'>) {
  const dispatch = useAppDispatch();

  // No socket event reports the members who join while the code is shown.
  useEffect(
    () => () => {
      dispatch(baseApi.util.invalidateTags(['Communities', 'Members']));
    },
    [dispatch],
  );

  return (
    <CommunityLoader isOrganizerOnly communityId={route.params.communityId}>
      {(community) => <Invitation community={community} />}
    </CommunityLoader>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', paddingVertical: 24 },
  expired: { opacity: 0.2 },
  code: { letterSpacing: 3, writingDirection: 'ltr' },
});

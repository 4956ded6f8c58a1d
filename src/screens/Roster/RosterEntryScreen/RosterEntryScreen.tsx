import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useGetRosterEntryQuery } from '../../../api/roster';
import type { RosterEntryResponse } from '../../../api/schema';
import { Button } from '../../../components/buttons/Button';
import { Avatar } from '../../../components/graphics/Avatar';
import { Badge } from '../../../components/graphics/Badge';
import { Column, Row } from '../../../components/layout/Flex';
import { Header } from '../../../components/layout/Header';
import { Screen } from '../../../components/layout/Screen';
import { ScrollBody } from '../../../components/layout/ScrollBody';
import { MenuButton } from '../../../components/overlays/ActionSheet';
import { FallbackScreen } from '../../../components/states/QueryFallback';
import { AppText } from '../../../components/text/AppText';
import type { ScreenProps } from '../../../constants/routes';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { formatUserName } from '../../../i18n/formatNames';
import { describeAccountStatus, getEntryPerson } from '../entryTexts';
import { EntryFacts } from './EntryFacts';
import { useEntryActions } from './useEntryActions';

function EntryHeading({ entry }: { entry: RosterEntryResponse }) {
  const { t } = useTranslation();
  return (
    <Column gap={8} style={styles.heading}>
      <Avatar user={getEntryPerson(entry)} size={72} />
      <AppText variant="headline" align="center">
        {formatUserName(getEntryPerson(entry))}
      </AppText>
      <Row wrap gap={6} style={styles.badges}>
        <Badge
          tone={entry.memberName === null ? 'amber' : 'green'}
          label={describeAccountStatus(entry)}
        />
        {entry.isDesignatedVoter && (
          <Badge icon="vote-outline" label={t('roster.votesFor', { household: entry.household })} />
        )}
        {!entry.isVoting && <Badge tone="neutral" label={t('roster.nonVoting')} />}
      </Row>
    </Column>
  );
}

function EntryDetails({ entry, onRefresh }: { entry: RosterEntryResponse; onRefresh(): unknown }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { designate, invite, unlink, remove } = useEntryActions(entry);
  const { id: entryId, communityId } = entry;
  const canDesignate = entry.household !== null && entry.isVoting && !entry.isDesignatedVoter;

  const menu = (
    <MenuButton
      isBusy={unlink.isBusy || remove.isBusy}
      actions={[
        entry.userId !== null && {
          icon: 'link-variant-off',
          label: t('roster.unlink'),
          onPress: unlink.run,
        },
        {
          icon: 'trash-can-outline',
          label: t('roster.remove'),
          isDestructive: true,
          onPress: remove.run,
        },
      ]}
    />
  );

  return (
    <Screen
      header={<Header title={t('roster.title')}>{menu}</Header>}
      footer={
        <Button
          icon="pencil-outline"
          label={t('common.edit')}
          onPress={() => navigation.navigate('RosterEntryEditor', { entryId })}
        />
      }
    >
      <ScrollBody onRefresh={onRefresh}>
        <EntryHeading entry={entry} />
        <EntryFacts entry={entry} />
        {entry.userId === null && (
          <Button
            variant="tonal"
            icon="link-variant"
            label={t('roster.link')}
            onPress={() => navigation.navigate('RosterLink', { communityId, entryId })}
          />
        )}
        {entry.userId === null && entry.email !== null && (
          <Button
            variant="tonal"
            icon="email-fast-outline"
            label={t(entry.canInvite ? 'rosterInvitations.title' : 'rosterInvitations.recent')}
            isDisabled={!entry.canInvite}
            isBusy={invite.isBusy}
            onPress={invite.run}
          />
        )}
        {canDesignate && (
          <Button
            variant="tonal"
            icon="vote-outline"
            label={t('roster.designate')}
            isBusy={designate.isBusy}
            onPress={designate.run}
          />
        )}
      </ScrollBody>
    </Screen>
  );
}

export function RosterEntryScreen({ route }: ScreenProps<'RosterEntry'>) {
  const query = useGetRosterEntryQuery(route.params.entryId);
  if (!query.currentData) return <FallbackScreen query={query} />;
  return <EntryDetails entry={query.currentData} onRefresh={query.refetch} />;
}

const styles = StyleSheet.create({
  heading: { alignItems: 'center', paddingVertical: 8 },
  badges: { justifyContent: 'center' },
});

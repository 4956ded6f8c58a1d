import { useTranslation } from 'react-i18next';
import {
  useDeleteAgendaItemMutation,
  useGetAgendaItemQuery,
  useMoveAgendaItemMutation,
} from '../../api/agenda';
import { useGetMeetingQuery } from '../../api/meetings';
import type { MeetingDetail } from '../../api/schema';
import { Header } from '../../components/layout/Header';
import { Screen } from '../../components/layout/Screen';
import { ScrollBody } from '../../components/layout/ScrollBody';
import { MenuButton } from '../../components/overlays/ActionSheet';
import { FallbackScreen } from '../../components/states/QueryFallback';
import { UserText } from '../../components/text/UserText';
import type { ScreenProps } from '../../constants/routes';
import { useAction } from '../../hooks/useAction';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useConfirmedAction } from '../../hooks/useConfirmedAction';
import { closeScreen } from '../../utils/navigation';
import { isActiveMeeting } from './agenda';
import { ItemContent } from './ItemContent';
import { ItemVotes } from './ItemVotes';

function ItemMenu({
  meeting,
  itemId,
  index,
}: {
  meeting: MeetingDetail;
  itemId: string;
  index: number;
}) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const [moveItem] = useMoveAgendaItemMutation();
  const [deleteItem] = useDeleteAgendaItemMutation();
  const move = useAction((offset: number) =>
    moveItem({ id: itemId, index: index + offset }).unwrap(),
  );
  const deletion = useConfirmedAction(
    {
      title: t('agenda.deleteTitle'),
      message: t('agenda.deleteMessage'),
      confirmLabel: t('common.delete'),
    },
    async () => {
      await deleteItem(itemId).unwrap();
      closeScreen(navigation);
    },
  );

  return (
    <MenuButton
      actions={[
        {
          icon: 'pencil-outline',
          label: t('common.edit'),
          onPress: () => navigation.navigate('AgendaItemEditor', { itemId }),
        },
        index > 0 && { icon: 'arrow-up', label: t('agenda.moveUp'), onPress: () => move.run(-1) },
        index < meeting.items.length - 1 && {
          icon: 'arrow-down',
          label: t('agenda.moveDown'),
          onPress: () => move.run(1),
        },
        {
          icon: 'delete-outline',
          label: t('common.delete'),
          isDestructive: true,
          onPress: deletion.run,
        },
      ]}
    />
  );
}

export function AgendaItemScreen({ route }: ScreenProps<'AgendaItem'>) {
  const { t } = useTranslation();
  const { meetingId, itemId } = route.params;
  const query = useGetAgendaItemQuery(itemId);
  // The meeting's screen, below this one, keeps it current.
  const meetingQuery = useGetMeetingQuery(meetingId, { refetchOnMountOrArgChange: false });
  const item = query.currentData;
  const meeting = meetingQuery.currentData;

  if (!item || !meeting) {
    return <FallbackScreen title={t('agenda.title')} query={item ? meetingQuery : query} />;
  }
  const index = meeting.items.findIndex(({ id }) => id === itemId);
  const summary = meeting.items[index];
  return (
    <Screen
      header={
        <Header
          title={
            summary
              ? t('agenda.position', { number: index + 1, total: meeting.items.length })
              : t('agenda.title')
          }
        >
          {meeting.canManage && isActiveMeeting(meeting) && (
            <ItemMenu meeting={meeting} itemId={itemId} index={index} />
          )}
        </Header>
      }
    >
      <ScrollBody onRefresh={() => Promise.all([query.refetch(), meetingQuery.refetch()])}>
        <UserText variant="headline">{item.title}</UserText>
        <ItemContent item={item} />
        {summary && <ItemVotes meeting={meeting} item={summary} />}
      </ScrollBody>
    </Screen>
  );
}

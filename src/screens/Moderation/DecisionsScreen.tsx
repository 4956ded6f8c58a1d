import { useTranslation } from 'react-i18next';
import { useListOwnActionsInfiniteQuery } from '../../api/moderation';
import { Header } from '../../components/layout/Header';
import { Screen } from '../../components/layout/Screen';
import type { ScreenProps } from '../../constants/routes';
import { ActionList } from './ActionList';

export function DecisionsScreen({ route }: ScreenProps<'Decisions'>) {
  const { t } = useTranslation();
  const query = useListOwnActionsInfiniteQuery({ refId: route.params?.refId });
  return (
    <Screen header={<Header title={t('appeals.decisions')} />}>
      <ActionList
        query={query}
        emptyTitle={t('appeals.emptyTitle')}
        emptyMessage={t('appeals.emptyMessage')}
      />
    </Screen>
  );
}

import { useTranslation } from 'react-i18next';
import { OutboxCard } from '../../components/content/OutboxCard';
import { Header } from '../../components/layout/Header';
import { Screen } from '../../components/layout/Screen';
import { ScrollBody } from '../../components/layout/ScrollBody';
import { EmptyState } from '../../components/states/EmptyState';
import { useAppSelector } from '../../hooks/useStore';
import { selectOutbox } from '../../reducers/outbox';

export function OutboxScreen() {
  const { t } = useTranslation();
  const items = useAppSelector(selectOutbox);
  return (
    <Screen header={<Header title={t('outbox.title')} />}>
      <ScrollBody>
        {items.map((item) => (
          <OutboxCard key={item.id} item={item} />
        ))}
        {items.length === 0 && (
          <EmptyState
            icon="check-bold"
            tone="green"
            title={t('outbox.emptyTitle')}
            message={t('outbox.emptyMessage')}
          />
        )}
      </ScrollBody>
    </Screen>
  );
}

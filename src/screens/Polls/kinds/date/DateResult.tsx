import { useTranslation } from 'react-i18next';
import type { PollDetail, PollOption, SlotAvailability } from '../../../../api/schema';
import { Button } from '../../../../components/buttons/Button';
import { Badge } from '../../../../components/graphics/Badge';
import { RowGroup } from '../../../../components/layout/Card';
import { Column, Row } from '../../../../components/layout/Flex';
import { Caption } from '../../../../components/text/AppText';
import { useAppNavigation } from '../../../../hooks/useAppNavigation';
import { useIsNarrow } from '../../../../hooks/useIsNarrow';
import { OptionPanel } from '../../OptionPanel';
import { StackedBar } from '../../results/StackedBar';
import type { ChartProps } from '../definition';
import { SlotLabel } from './SlotLabel';

function CreateEventButton({ poll, option }: { poll: PollDetail; option: PollOption }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <Button
      isCompact
      variant="tonal"
      icon="calendar-plus"
      label={t('events.create')}
      onPress={() => navigation.navigate('EventEditor', { pollId: poll.id, optionId: option.id })}
    />
  );
}

export function DateResult({ poll, tally, rows }: ChartProps<'date'>) {
  const { t } = useTranslation();
  const HeadingLayout = useIsNarrow() ? Column : Row;
  const canCreateEvent = poll.canManage && poll.status === 'closed' && !poll.eventId;

  function renderSlot(
    { optionId, yesCount, maybeCount, noCount }: SlotAvailability,
    index: number,
  ) {
    const option = poll.options.find(({ id }) => id === optionId);
    if (!option) return null;
    const total = yesCount + maybeCount + noCount;
    const isBest = tally.winnerIds.includes(optionId);
    return (
      <OptionPanel key={optionId} gap={8}>
        <HeadingLayout gap={8}>
          <SlotLabel option={option} />
          {isBest && (
            <Row>
              <Badge tone="green" icon="star" label={t('results.bestSlot')} />
            </Row>
          )}
        </HeadingLayout>
        <StackedBar
          segments={[
            { color: 'green', share: yesCount / total },
            { color: 'highlight', share: maybeCount / total },
            { color: 'outline', share: noCount / total },
          ]}
        />
        <Caption>{rows[index]?.valueText}</Caption>
        {isBest && canCreateEvent && <CreateEventButton poll={poll} option={option} />}
      </OptionPanel>
    );
  }

  return <RowGroup>{tally.slots.map(renderSlot)}</RowGroup>;
}

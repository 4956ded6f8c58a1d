import { useTranslation } from 'react-i18next';
import type { PollDetail } from '../../../api/schema';
import { IconButton } from '../../../components/buttons/IconButton';
import { RowGroup } from '../../../components/layout/Card';
import { ListRow } from '../../../components/layout/ListRow';
import { AppText, Caption } from '../../../components/text/AppText';
import { formatNumber } from '../../../i18n/formatNumbers';
import { formatAnswer } from '../answers';
import { getKindDefinition } from '../kinds';
import type { Papers } from './papers';

type PaperListProps = {
  poll: PollDetail;
  papers: Papers;
  /** Adds a remove button to each paper. */
  onChange?(papers: Papers): void;
};

function CountRow({ label, count, onRemove }: { label: string; count: number; onRemove?(): void }) {
  const { t } = useTranslation();
  return (
    <ListRow
      title={label}
      trailing={
        <AppText variant="title" role={undefined}>
          {formatNumber(count)}
        </AppText>
      }
      accessory={
        onRemove &&
        count > 0 && (
          <IconButton icon="minus" label={t('paperCount.removeSpoiled')} onPress={onRemove} />
        )
      }
    />
  );
}

export function PaperList({ poll, papers, onChange }: PaperListProps) {
  const { t } = useTranslation();
  const { totals, answers = [], spoiledCount } = papers;
  const marks = getKindDefinition(poll.kind).ballot.getPaperMarks?.(poll);

  return (
    <>
      <RowGroup>
        {totals &&
          marks?.choices.map(({ id, label }) => (
            <CountRow key={id} label={label} count={totals.markCounts[id] ?? 0} />
          ))}
        {answers.map((answer, index) => (
          <ListRow
            key={index}
            title={t('paperCount.paper', { number: index + 1 })}
            accessory={
              onChange && (
                <IconButton
                  icon="close"
                  label={t('paperCount.removePaper', { number: index + 1 })}
                  onPress={() =>
                    onChange({
                      ...papers,
                      answers: answers.filter((_answer, otherIndex) => otherIndex !== index),
                    })
                  }
                />
              )
            }
          >
            <Caption>{formatAnswer(poll, answer)}</Caption>
          </ListRow>
        ))}
      </RowGroup>
      <RowGroup>
        <CountRow label={t('paperCount.valid')} count={totals?.paperCount ?? answers.length} />
        <CountRow
          label={t('paperCount.spoiled')}
          count={spoiledCount}
          onRemove={onChange && (() => onChange({ ...papers, spoiledCount: spoiledCount - 1 }))}
        />
      </RowGroup>
    </>
  );
}

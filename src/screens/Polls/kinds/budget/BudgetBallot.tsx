import { useTranslation } from 'react-i18next';
import { Badge } from '../../../../components/graphics/Badge';
import { ProgressBar } from '../../../../components/graphics/ProgressBar';
import { Card, RowGroup } from '../../../../components/layout/Card';
import { SpreadRow } from '../../../../components/layout/Flex';
import { AppText } from '../../../../components/text/AppText';
import { getShare } from '../../../../utils/numbers';
import type { BallotProps } from '../definition';
import { BudgetOption } from './BudgetOption';
import { formatRemainingPoints, readPoints, sumPoints } from './points';

export function BudgetBallot({ poll, draft, onChange }: BallotProps<'budget'>) {
  const { t } = useTranslation();
  const { total } = poll.config;
  const allocated = sumPoints(poll, draft);
  const remaining = total - allocated;

  return (
    <>
      <Card>
        <SpreadRow>
          <AppText variant="title">{t('ballots.allocated', { allocated, count: total })}</AppText>
          {remaining === 0 ? (
            <Badge tone="green" icon="check" label={t('common.done')} />
          ) : (
            <Badge
              tone={remaining < 0 ? 'red' : 'amber'}
              label={formatRemainingPoints(remaining)}
            />
          )}
        </SpreadRow>
        <ProgressBar share={getShare(allocated, total)} color={remaining < 0 ? 'red' : 'primary'} />
      </Card>
      <RowGroup>
        {poll.options.map(({ id, label, description }) => (
          <BudgetOption
            key={id}
            label={label}
            description={description}
            total={total}
            text={draft.pointTexts[id] ?? ''}
            points={readPoints(draft, id)}
            onChange={(text) => onChange({ pointTexts: { ...draft.pointTexts, [id]: text } })}
          />
        ))}
      </RowGroup>
    </>
  );
}

import { useTranslation } from 'react-i18next';
import { Badge } from '../../../../components/graphics/Badge';
import { RowGroup } from '../../../../components/layout/Card';
import { Row } from '../../../../components/layout/Flex';
import { AppText } from '../../../../components/text/AppText';
import { ScaleInput } from '../../ballots/ScaleInput';
import { OptionDescription } from '../../OptionDescription';
import { OptionPanel } from '../../OptionPanel';
import type { BallotProps } from '../definition';
import { MAX_SCORE } from './scale';

export function ScoringBallot({ poll, draft: { scores }, onChange }: BallotProps<'scoring'>) {
  const { t } = useTranslation();
  return (
    <>
      <AppText color="neutral">{t('ballots.scoringInstructions')}</AppText>
      <RowGroup>
        {poll.options.map(({ id, label, description }) => (
          <OptionPanel key={id}>
            <Row>
              <AppText variant="label" fill>
                {label}
              </AppText>
              {id in scores ? (
                <Badge icon="star" label={String(scores[id])} />
              ) : (
                <Badge tone="neutral" label={t('ballots.notRated')} />
              )}
            </Row>
            <OptionDescription text={description} />
            <ScaleInput
              label={label}
              minimum={0}
              maximum={MAX_SCORE}
              value={scores[id]}
              getStepLabel={(score) => `${label}: ${score}`}
              onChange={(score) => onChange({ scores: { ...scores, [id]: score } })}
            />
          </OptionPanel>
        ))}
      </RowGroup>
    </>
  );
}

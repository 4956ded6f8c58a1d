import { useTranslation } from 'react-i18next';
import { LIMITS } from '../../../../api/limits';
import { Card } from '../../../../components/layout/Card';
import { Row } from '../../../../components/layout/Flex';
import { AppText, Caption } from '../../../../components/text/AppText';
import { ScaleInput } from '../../ballots/ScaleInput';
import type { BallotProps } from '../definition';
import { getLikertLabel } from './getLikertLabel';

const { minimum, maximum } = LIMITS.LikertAnswer.value;

export function LikertBallot({ poll, draft: { likertValue }, onChange }: BallotProps<'likert'>) {
  const { t } = useTranslation();
  return (
    <Card>
      <AppText variant="title" color={likertValue ? 'primary' : 'neutral'} align="center">
        {likertValue ? getLikertLabel(likertValue) : t('ballots.likertInstructions')}
      </AppText>
      <ScaleInput
        label={poll.question}
        minimum={minimum}
        maximum={maximum}
        value={likertValue ?? undefined}
        getStepLabel={getLikertLabel}
        onChange={(value) => onChange({ likertValue: value })}
      />
      <Row>
        <Caption fill>{getLikertLabel(minimum)}</Caption>
        <Caption fill align="end">
          {getLikertLabel(maximum)}
        </Caption>
      </Row>
    </Card>
  );
}

import { useTranslation } from 'react-i18next';
import type { MotionAnswer, MotionConfig } from '../../../../api/schema';
import { AnswerTile, AnswerTileRow } from '../../../../components/inputs/AnswerTile';
import { Caption } from '../../../../components/text/AppText';
import type { TonedIcon } from '../../../../constants/icons';
import type { BallotProps } from '../definition';
import { describeThreshold } from './describeThreshold';

const MOTION_CHOICES: (TonedIcon & { choice: MotionAnswer['choice'] })[] = [
  { choice: 'yes', icon: 'check-circle-outline', tone: 'green' },
  { choice: 'no', icon: 'close-circle-outline', tone: 'red' },
  { choice: 'abstain', icon: 'minus-circle-outline', tone: 'primary' },
];

export function MotionBallot({ poll, draft, onChange }: BallotProps<MotionConfig['kind']>) {
  const { t } = useTranslation();
  const choices = MOTION_CHOICES.filter(
    ({ choice }) => choice !== 'abstain' || poll.kind === 'yes_no_abstain',
  );
  return (
    <>
      <AnswerTileRow>
        {choices.map(({ choice, ...icon }) => (
          <AnswerTile
            key={choice}
            {...icon}
            label={t(`ballots.choices.${choice}`)}
            isChecked={draft.choice === choice}
            onPress={() => onChange({ choice })}
          />
        ))}
      </AnswerTileRow>
      <Caption>{describeThreshold(poll.config)}</Caption>
    </>
  );
}

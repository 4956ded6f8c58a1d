import { useTranslation } from 'react-i18next';
import { LIMITS } from '../../../../api/limits';
import type { Feedback } from '../../../../api/schema';
import { TextField } from '../../../../components/inputs/TextField';
import { RowGroup } from '../../../../components/layout/Card';
import { Row } from '../../../../components/layout/Flex';
import { AppText } from '../../../../components/text/AppText';
import type { TonedIcon } from '../../../../constants/icons';
import { findLengthError } from '../../../../utils/validation';
import { IconChoice } from '../../ballots/IconChoice';
import { OptionDescription } from '../../OptionDescription';
import { OptionPanel } from '../../OptionPanel';
import type { BallotProps } from '../definition';

const VOTE_CHOICES: (TonedIcon & { vote: Feedback['vote'] })[] = [
  { vote: 'up', icon: 'thumb-up-outline', tone: 'green' },
  { vote: 'down', icon: 'thumb-down-outline', tone: 'red' },
];

type FeedbackOptionProps = {
  label: string;
  description?: string;
  entry: Feedback | undefined;
  onChange(entry: Feedback | undefined): void;
};

function FeedbackOption({ label, description, entry, onChange }: FeedbackOptionProps) {
  const { t } = useTranslation();
  const comment = entry?.comment ?? '';

  function toggleVote(vote: Feedback['vote']) {
    // A second tap takes the vote back, unless that would also discard a comment.
    onChange(entry?.vote === vote && !comment ? undefined : { vote, comment });
  }

  return (
    <OptionPanel gap={10}>
      <Row gap={6}>
        <AppText variant="label" fill>
          {label}
        </AppText>
        {VOTE_CHOICES.map(({ vote, ...icon }) => (
          <IconChoice
            key={vote}
            {...icon}
            label={`${label}: ${t(`ballots.choices.${vote}`)}`}
            isChecked={entry?.vote === vote}
            onPress={() => toggleVote(vote)}
          />
        ))}
      </Row>
      <OptionDescription text={description} />
      {entry && (
        <TextField
          isLabelHidden
          label={t('ballots.comment')}
          aria-label={`${label}: ${t('ballots.comment')}`}
          value={comment}
          error={findLengthError(comment, LIMITS.Feedback.comment)}
          onChangeText={(text) => onChange({ ...entry, comment: text })}
        />
      )}
    </OptionPanel>
  );
}

export function FeedbackBallot({
  poll,
  draft: { feedback },
  onChange,
}: BallotProps<'feature_feedback'>) {
  const { t } = useTranslation();

  function setEntry(optionId: string, entry: Feedback | undefined) {
    const { [optionId]: _previousEntry, ...otherEntries } = feedback;
    onChange({ feedback: entry ? { ...otherEntries, [optionId]: entry } : otherEntries });
  }

  return (
    <>
      <AppText color="neutral">{t('ballots.feedbackInstructions')}</AppText>
      <RowGroup>
        {poll.options.map(({ id, label, description }) => (
          <FeedbackOption
            key={id}
            label={label}
            description={description}
            entry={feedback[id]}
            onChange={(entry) => setEntry(id, entry)}
          />
        ))}
      </RowGroup>
    </>
  );
}

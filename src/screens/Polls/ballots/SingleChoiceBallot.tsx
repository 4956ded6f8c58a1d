import { ChoiceList } from '../../../components/inputs/ChoiceList';
import type { BallotProps } from './ballotDraft';

export function SingleChoiceBallot({ poll, draft, onChange }: BallotProps) {
  const choices = poll.options.map(({ id, label }) => ({ value: id, label }));
  return (
    <ChoiceList
      choices={choices}
      value={draft.optionIds[0]}
      onChange={(optionId) => onChange({ optionIds: [optionId] })}
    />
  );
}

import { ChoiceList } from '../../../../components/inputs/ChoiceList';
import type { BallotProps } from '../definition';

export function SingleChoiceBallot({ poll, draft, onChange }: BallotProps<'single_choice'>) {
  const choices = poll.options.map(({ id, label, description }) => ({
    value: id,
    label,
    hint: description || undefined,
  }));
  return (
    <ChoiceList
      choices={choices}
      value={draft.optionIds[0]}
      onChange={(optionId) => onChange({ optionIds: [optionId] })}
    />
  );
}

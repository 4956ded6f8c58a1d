import { useTranslation } from 'react-i18next';
import { OptionCheckboxes } from '../../ballots/OptionCheckboxes';
import type { BallotProps } from '../definition';

export function MultipleChoiceBallot({ poll, draft, onChange }: BallotProps<'multiple_choice'>) {
  const { t } = useTranslation();
  return (
    <OptionCheckboxes
      instructions={t('ballots.multipleInstructions', { maximum: poll.config.max })}
      options={poll.options}
      maximum={poll.config.max}
      optionIds={draft.optionIds}
      onChange={(optionIds) => onChange({ optionIds })}
    />
  );
}

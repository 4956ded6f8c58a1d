import { useTranslation } from 'react-i18next';
import { OptionCheckboxes } from '../../ballots/OptionCheckboxes';
import type { BallotProps } from '../definition';

export function ApprovalBallot({ poll, draft, onChange }: BallotProps<'approval'>) {
  const { t } = useTranslation();
  return (
    <OptionCheckboxes
      instructions={t('ballots.approvalInstructions')}
      options={poll.options}
      maximum={poll.options.length}
      optionIds={draft.optionIds}
      onChange={(optionIds) => onChange({ optionIds })}
    />
  );
}

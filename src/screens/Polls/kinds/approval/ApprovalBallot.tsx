import { useTranslation } from 'react-i18next';
import { Divider } from 'react-native-paper';
import { ChoiceCard } from '../../../../components/inputs/ChoiceList';
import { OptionCheckboxes } from '../../ballots/OptionCheckboxes';
import type { BallotProps } from '../definition';

export function ApprovalBallot({ poll, draft, onChange }: BallotProps<'approval'>) {
  const { t } = useTranslation();
  const { isNoneChosen = false } = draft;
  return (
    <>
      <OptionCheckboxes
        instructions={t('ballots.approvalInstructions')}
        options={poll.options}
        maximum={poll.options.length}
        optionIds={draft.optionIds}
        onChange={(optionIds) => onChange({ optionIds, isNoneChosen: false })}
      />
      <Divider />
      <ChoiceCard
        role="checkbox"
        label={t('ballots.noneOfThese')}
        isChecked={isNoneChosen}
        onPress={() => onChange({ optionIds: [], isNoneChosen: !isNoneChosen })}
      />
    </>
  );
}

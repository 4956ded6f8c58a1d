import { useTranslation } from 'react-i18next';
import { ChoiceCard } from '../../../components/inputs/ChoiceList';
import { Column } from '../../../components/layout/Flex';
import { SectionTitle } from '../../../components/text/SectionTitle';
import type { BallotProps } from './ballotDraft';

export function SelectionBallot({ poll, draft: { optionIds }, onChange }: BallotProps) {
  const { t } = useTranslation();
  const maximum = poll.config.kind === 'multiple_choice' ? poll.config.max : poll.options.length;
  const instructions =
    poll.kind === 'approval'
      ? t('ballots.approvalInstructions')
      : t('ballots.multipleInstructions', { maximum });

  return (
    <Column gap={8}>
      <SectionTitle
        title={instructions}
        detail={t('ballots.chosen', { chosen: optionIds.length, maximum })}
      />
      {poll.options.map(({ id, label }) => {
        const isChecked = optionIds.includes(id);
        const toggledIds = isChecked
          ? optionIds.filter((optionId) => optionId !== id)
          : [...optionIds, id];
        return (
          <ChoiceCard
            key={id}
            role="checkbox"
            label={label}
            isChecked={isChecked}
            isDisabled={toggledIds.length > maximum}
            onPress={() => onChange({ optionIds: toggledIds })}
          />
        );
      })}
    </Column>
  );
}

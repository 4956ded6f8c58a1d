import { useTranslation } from 'react-i18next';
import type { PollOption } from '../../../api/schema';
import { ChoiceCard } from '../../../components/inputs/ChoiceList';
import { Column } from '../../../components/layout/Flex';
import { SectionTitle } from '../../../components/text/SectionTitle';
import { OptionDescription } from '../OptionDescription';

type OptionCheckboxesProps = {
  instructions: string;
  options: PollOption[];
  maximum: number;
  optionIds: string[];
  onChange(optionIds: string[]): void;
};

export function OptionCheckboxes({
  instructions,
  options,
  maximum,
  optionIds,
  onChange,
}: OptionCheckboxesProps) {
  const { t } = useTranslation();
  return (
    <Column gap={8}>
      <SectionTitle
        title={instructions}
        detail={t('ballots.chosen', { chosen: optionIds.length, maximum })}
      />
      {options.map(({ id, label, description }) => {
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
            onPress={() => onChange(toggledIds)}
          >
            <OptionDescription text={description} />
          </ChoiceCard>
        );
      })}
    </Column>
  );
}

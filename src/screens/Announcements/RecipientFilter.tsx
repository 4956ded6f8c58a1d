import { useTranslation } from 'react-i18next';
import type { AcknowledgementProgress } from '../../api/schema';
import { SegmentedControl } from '../../components/inputs/SegmentedControl';
import { formatNumber } from '../../i18n/formatNumbers';
import { joinDetails } from '../../i18n/joinDetails';

type RecipientFilterProps = {
  progress: AcknowledgementProgress;
  acknowledged: boolean;
  onChange(acknowledged: boolean): void;
};

export function RecipientFilter({ progress, acknowledged, onChange }: RecipientFilterProps) {
  const { t } = useTranslation();
  const { acknowledgedCount, recipientCount } = progress;
  const choices = [
    {
      value: false,
      label: joinDetails(
        t('announcements.notYet'),
        formatNumber(recipientCount - acknowledgedCount),
      ),
    },
    { value: true, label: joinDetails(t('announcements.read'), formatNumber(acknowledgedCount)) },
  ];
  return <SegmentedControl choices={choices} value={acknowledged} onChange={onChange} />;
}

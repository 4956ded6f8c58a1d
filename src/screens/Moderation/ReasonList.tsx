import { useTranslation } from 'react-i18next';
import type { ReportReason } from '../../api/schema';
import { ChoiceList } from '../../components/inputs/ChoiceList';
import { AppText } from '../../components/text/AppText';

export const REASONS = [
  'spam',
  'abuse',
  'off_topic',
  'private_info',
  'other',
] as const satisfies ReportReason[];

type ReasonListProps = { value: ReportReason; onChange(reason: ReportReason): void };

export function ReasonList({ value, onChange }: ReasonListProps) {
  const { t } = useTranslation();
  const choices = REASONS.map((reason) => ({
    value: reason,
    label: t(`reports.reasons.${reason}`),
  }));
  return (
    <>
      <AppText variant="headline">{t('reports.question')}</AppText>
      <ChoiceList<ReportReason> choices={choices} value={value} onChange={onChange} />
    </>
  );
}

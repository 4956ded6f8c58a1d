import { useTranslation } from 'react-i18next';
import { useConfirmPapersMutation } from '../../../api/elections';
import { Button } from '../../../components/buttons/Button';
import { Row } from '../../../components/layout/Flex';
import { Notice } from '../../../components/states/Notice';
import { useConfirmedAction } from '../../../hooks/useConfirmedAction';
import { formatUserName } from '../../../i18n/formatNames';
import { CountLayout } from './CountLayout';
import { PaperList } from './PaperList';
import { countPapers, type PaperCountProps } from './papers';

export function CountReview({ poll, count, onEdit }: PaperCountProps & { onEdit(): void }) {
  const { t } = useTranslation();
  const [confirmPapers] = useConfirmPapersMutation();
  const missingCount = poll.issuedPaperCount - countPapers(count.papers);
  const confirm = useConfirmedAction(
    {
      title: t('paperCount.confirmTitle'),
      message: t('paperCount.confirmMessage'),
      confirmLabel: t('paperCount.publish'),
    },
    () => confirmPapers({ pollId: poll.id, expectedVersion: count.version }).unwrap(),
  );

  const footer = (
    <Row gap={8}>
      <Button
        fill={!count.canConfirm}
        variant="tonal"
        label={t('paperCount.correct')}
        onPress={onEdit}
      />
      {count.canConfirm && (
        <Button
          fill
          label={t('paperCount.confirm')}
          isBusy={confirm.isBusy}
          onPress={confirm.run}
        />
      )}
    </Row>
  );

  return (
    <CountLayout poll={poll} papers={count.papers} footer={footer}>
      <Notice
        icon="account-multiple-check-outline"
        tone="blue"
        message={
          count.canConfirm
            ? t('paperCount.review', { name: formatUserName(count.enteredBy) })
            : t('errors.second_teller_required')
        }
      />
      {missingCount > 0 && (
        <Notice
          icon="alert-outline"
          tone="amber"
          message={t('paperCount.missing', { missingCount })}
        />
      )}
      <PaperList poll={poll} papers={count.papers} />
    </CountLayout>
  );
}

import { useTranslation } from 'react-i18next';
import { useEnterPapersMutation } from '../../../api/elections';
import { Button } from '../../../components/buttons/Button';
import { TextField } from '../../../components/inputs/TextField';
import { AppText, Caption } from '../../../components/text/AppText';
import { useAction } from '../../../hooks/useAction';
import { useLeaveConfirmation } from '../../../hooks/useLeaveConfirmation';
import { findIntegerRangeError } from '../../../utils/validation';
import type { PaperMarks } from '../kinds/definition';
import { CountLayout } from './CountLayout';
import type { PaperCountProps } from './papers';
import {
  convertToTexts,
  findTotalsError,
  hasOneMarkPerPaper,
  parseTotals,
  SPOILED_KEY,
  VALID_KEY,
} from './totals';

type TotalsEntryProps = PaperCountProps & {
  marks: PaperMarks;
  /** Undefined while the teller has typed nothing, and again after the save. */
  editedTexts: Record<string, string> | undefined;
  onEdit(texts: Record<string, string> | undefined): void;
};

export function TotalsEntry({ poll, count, marks, editedTexts, onEdit }: TotalsEntryProps) {
  const { t } = useTranslation();
  const [enterPapers] = useEnterPapersMutation();
  const texts = editedTexts ?? convertToTexts(count.papers);
  const papers = parseTotals(texts, marks);
  const totalsError = findTotalsError(papers, marks, poll.issuedPaperCount);
  const findTextError = (text = '') =>
    text.trim()
      ? findIntegerRangeError(text, { minimum: 0, maximum: poll.issuedPaperCount })
      : undefined;

  useLeaveConfirmation(editedTexts !== undefined, {
    title: t('ballots.leaveTitle'),
    message: t('paperCount.leaveMessage'),
    confirmLabel: t('ballots.leave'),
  });
  const save = useAction(async () => {
    await enterPapers({
      pollId: poll.id,
      expectedVersion: count.version,
      papers,
      isComplete: true,
    }).unwrap();
    onEdit(undefined);
  });

  const fields = [
    ...marks.choices,
    ...(hasOneMarkPerPaper(marks) ? [] : [{ id: VALID_KEY, label: t('paperCount.valid') }]),
    { id: SPOILED_KEY, label: t('paperCount.spoiled') },
  ];
  const footer = (
    <>
      {totalsError && (
        <AppText variant="captionStrong" color="amber" align="center">
          {totalsError}
        </AppText>
      )}
      <Button
        label={t('paperCount.finish')}
        isDisabled={
          Boolean(totalsError) || Object.values(texts).some((text) => findTextError(text))
        }
        isBusy={save.isBusy}
        onPress={save.run}
      />
    </>
  );

  return (
    <CountLayout poll={poll} papers={papers} footer={footer}>
      <Caption>{t('paperCount.totalsInstructions')}</Caption>
      {fields.map(({ id, label }) => (
        <TextField
          key={id}
          label={label}
          value={texts[id] ?? ''}
          error={findTextError(texts[id])}
          placeholder="0"
          inputMode="numeric"
          onChangeText={(text) => onEdit({ ...texts, [id]: text })}
        />
      ))}
    </CountLayout>
  );
}

import { useTranslation } from 'react-i18next';
import { TextField } from '../../../../components/inputs/TextField';
import type { BallotProps } from '../definition';

export function OpenTextBallot({ draft, onChange }: BallotProps<'open_text'>) {
  const { t } = useTranslation();
  return (
    <TextField
      multiline
      label={t('ballots.yourAnswer')}
      value={draft.text}
      onChangeText={(text) => onChange({ text })}
    />
  );
}

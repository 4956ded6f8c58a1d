import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/buttons/Button';
import { useAppNavigation } from '../../../hooks/useAppNavigation';

export function RunoffButton({ pollId }: { pollId: string }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <Button
      label={t('seats.startRunoff')}
      onPress={() => navigation.navigate('PollEditor', { tiedPollId: pollId })}
    />
  );
}

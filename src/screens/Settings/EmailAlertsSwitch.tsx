import { useTranslation } from 'react-i18next';
import { useSetEmailAlertsMutation } from '../../api/notifications';
import { SwitchRow } from '../../components/inputs/SwitchRow';
import { useAction } from '../../hooks/useAction';

export function EmailAlertsSwitch({ isEnabled }: { isEnabled: boolean }) {
  const { t } = useTranslation();
  const [setEmailAlerts] = useSetEmailAlertsMutation();
  const save = useAction((value: boolean) => setEmailAlerts({ isEnabled: value }).unwrap());

  return (
    <SwitchRow
      label={t('emailAlerts.enable')}
      hint={t('emailAlerts.enableHint')}
      value={isEnabled}
      onChange={save.run}
    />
  );
}

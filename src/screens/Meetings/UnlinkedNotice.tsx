import { useTranslation } from 'react-i18next';
import type { MeetingDetail } from '../../api/schema';
import { Notice } from '../../components/states/Notice';
import { useRosterAction } from './useRosterAction';

/** For a viewer whose account is linked to no roster entry, and who therefore cannot check in. */
export function UnlinkedNotice({ meeting }: { meeting: MeetingDetail }) {
  const { t } = useTranslation();
  const rosterAction = useRosterAction(meeting);
  return (
    <Notice
      icon="information-outline"
      tone="amber"
      message={rosterAction ? t('chair.notLinked') : t('errors.not_on_roster')}
      actionLabel={rosterAction?.label}
      onAction={rosterAction?.onPress}
    />
  );
}

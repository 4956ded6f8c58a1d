import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useCreateActionMutation } from '../../api/moderation';
import type { ActionCreate } from '../../api/schema';
import type { ReportTarget } from '../../constants/routes';
import { useAction } from '../../hooks/useAction';
import { formatUserName, type NamedUser } from '../../i18n/formatNames';
import { showSuccessToast } from '../../utils/feedback';
import { Button } from '../buttons/Button';
import { SegmentedControl } from '../inputs/SegmentedControl';
import { SwitchRow } from '../inputs/SwitchRow';
import { RowGroup } from '../layout/Card';
import { BottomSheet } from '../overlays/BottomSheet';
import { AppText } from '../text/AppText';

const MUTE_DURATIONS_DAYS = [1, 7, 30] as const;

type MuteSheetProps = {
  target: ReportTarget;
  user: NamedUser | null;
  canHideContent?: boolean;
  onClose(): void;
};

export function MuteSheet({ target, user, canHideContent = false, onClose }: MuteSheetProps) {
  const { t } = useTranslation();
  const [createAction] = useCreateActionMutation();
  const [muteDays, setMuteDays] = useState<ActionCreate['muteDays']>(1);
  const [hidesContent, setHidesContent] = useState(canHideContent);
  const choices = MUTE_DURATIONS_DAYS.map((count) => ({
    value: count,
    label: t('time.days', { count }),
  }));

  const mute = useAction(async () => {
    const action = hidesContent ? 'hide_and_mute' : 'mute';
    await createAction({ ...target, action, muteDays }).unwrap();
    onClose();
    showSuccessToast(t('moderation.actions.mute'));
  });

  return (
    <BottomSheet
      title={t('moderation.muteTitle', { name: formatUserName(user) })}
      onClose={onClose}
    >
      <AppText color="neutral">{t('moderation.muteHint')}</AppText>
      <SegmentedControl choices={choices} value={muteDays} onChange={setMuteDays} />
      <RowGroup>
        {canHideContent && (
          <SwitchRow
            label={t('moderation.alsoHide')}
            value={hidesContent}
            onChange={setHidesContent}
          />
        )}
      </RowGroup>
      <Button label={t('moderation.confirmMute')} isBusy={mute.isBusy} onPress={mute.run} />
    </BottomSheet>
  );
}

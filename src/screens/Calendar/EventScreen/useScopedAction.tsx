import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { EventDetail, SeriesScope } from '../../../api/schema';
import { ActionSheet } from '../../../components/overlays/ActionSheet';
import { AppText } from '../../../components/text/AppText';
import type { Confirmation } from '../../../context/ConfirmContext';
import { useAction } from '../../../hooks/useAction';
import { useConfirmedAction } from '../../../hooks/useConfirmedAction';
import { canChangeFollowing, SERIES_SCOPES } from '../../../utils/events';

const SCOPE_ICONS = { this: 'calendar-outline', following: 'calendar-multiple' } as const;

/** A destructive action. In a series, the user confirms it by choosing its scope in `sheet`. */
export function useScopedAction(
  event: EventDetail,
  confirmation: Confirmation,
  perform: (scope: SeriesScope) => Promise<unknown>,
) {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const singleAction = useConfirmedAction(confirmation, () => perform('this'));
  const seriesAction = useAction(perform);

  const sheet = isSheetOpen && (
    <ActionSheet
      title={confirmation.title}
      actions={SERIES_SCOPES.map((scope) => ({
        icon: SCOPE_ICONS[scope],
        label: t(`series.scopes.${scope}`),
        isDestructive: true,
        onPress: () => seriesAction.run(scope),
      }))}
      onClose={() => setIsSheetOpen(false)}
    >
      <AppText color="neutral">{confirmation.message}</AppText>
    </ActionSheet>
  );
  return { run: canChangeFollowing(event) ? () => setIsSheetOpen(true) : singleAction.run, sheet };
}

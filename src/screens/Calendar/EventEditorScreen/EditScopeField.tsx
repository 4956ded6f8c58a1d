import { type Control, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { EventDetail } from '../../../api/schema';
import { FieldFrame } from '../../../components/inputs/FieldFrame';
import { SegmentedControl } from '../../../components/inputs/SegmentedControl';
import { canChangeFollowing, SERIES_SCOPES } from '../../../utils/events';
import type { EventValues } from './eventForm';

type EditScopeFieldProps = { control: Control<EventValues>; event: EventDetail };

export function EditScopeField({ control, event }: EditScopeFieldProps) {
  const { t } = useTranslation();
  const { value, onChange } = useController({ control, name: 'editScope' }).field;
  const choices = SERIES_SCOPES.map((scope) => ({
    value: scope,
    label: t(`series.scopes.${scope}`),
  }));
  // A draft can still hold `following` after the start, when the server refuses it.
  if (!canChangeFollowing(event) && value === 'this') return null;
  return (
    <FieldFrame
      label={t('series.applyTo')}
      hint={value === 'following' ? t('series.followingHint') : undefined}
    >
      <SegmentedControl choices={choices} value={value} onChange={onChange} />
    </FieldFrame>
  );
}

import { type Control, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FieldFrame } from '../../../components/inputs/FieldFrame';
import { SegmentedControl } from '../../../components/inputs/SegmentedControl';
import { SERIES_SCOPES } from '../../../utils/events';
import type { EventValues } from './eventForm';

export function EditScopeField({ control }: { control: Control<EventValues> }) {
  const { t } = useTranslation();
  const { value, onChange } = useController({ control, name: 'editScope' }).field;
  const choices = SERIES_SCOPES.map((scope) => ({
    value: scope,
    label: t(`series.scopes.${scope}`),
  }));
  return (
    <FieldFrame
      label={t('series.applyTo')}
      hint={value === 'following' ? t('series.followingHint') : undefined}
    >
      <SegmentedControl choices={choices} value={value} onChange={onChange} />
    </FieldFrame>
  );
}

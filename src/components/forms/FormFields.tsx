import {
  type Control,
  type FieldPathByValue,
  type FieldValues,
  useController,
} from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useCommunityTree, useFormatCommunityName } from '../../hooks/useCommunities';
import { DateTimeField, type DateTimeFieldProps } from '../inputs/DateTimeField';
import { SelectField } from '../inputs/SelectField';
import { SwitchRow, type SwitchRowProps } from '../inputs/SwitchRow';
import { TextField, type TextFieldProps } from '../inputs/TextField';

type FieldBinding<Values extends FieldValues, Value> = {
  control: Control<Values>;
  name: FieldPathByValue<Values, Value>;
};

export function FormTextField<Values extends FieldValues>({
  control,
  name,
  autoFocusIfEmpty,
  ...fieldProps
}: FieldBinding<Values, string> & TextFieldProps & { autoFocusIfEmpty?: boolean }) {
  const { field, fieldState } = useController({ control, name });
  const { ref, value, onChange, onBlur } = field;
  return (
    <TextField
      ref={ref}
      value={value}
      autoFocus={autoFocusIfEmpty && value === ''}
      error={fieldState.error?.message}
      onChangeText={onChange}
      onBlur={onBlur}
      {...fieldProps}
    />
  );
}

export function FormSwitch<Values extends FieldValues>({
  control,
  name,
  ...rowProps
}: FieldBinding<Values, boolean> & Pick<SwitchRowProps, 'label' | 'hint'>) {
  const { value, onChange } = useController({ control, name }).field;
  return <SwitchRow value={value} onChange={onChange} {...rowProps} />;
}

export function FormDateTimeField<Values extends FieldValues>({
  control,
  name,
  ...fieldProps
}: FieldBinding<Values, string> & Pick<DateTimeFieldProps, 'label' | 'mode'>) {
  const {
    field: { value, onChange },
    fieldState,
  } = useController({ control, name });
  return (
    <DateTimeField
      value={value}
      error={fieldState.error?.message}
      onChange={onChange}
      {...fieldProps}
    />
  );
}

type ScopeFieldProps = {
  communityId: string;
  requiredRole: 'member' | 'organizer';
};

/** Chooses who receives new content, among the communities in the tree of `communityId`. */
export function FormScopeField<Values extends FieldValues>({
  control,
  name,
  communityId,
  requiredRole,
}: FieldBinding<Values, string> & ScopeFieldProps) {
  const { t } = useTranslation();
  const { value, onChange } = useController({ control, name }).field;
  const formatName = useFormatCommunityName();
  const choices = useCommunityTree(communityId)
    .filter((community) => !community.isArchived)
    .filter((community) =>
      requiredRole === 'organizer' ? community.canPublish : community.role !== null,
    )
    .map((community) => ({
      value: community.id,
      label: formatName(community),
      hint: t('members.count', { count: community.memberCount ?? 0 }),
    }));
  const isAvailable = choices.some((choice) => choice.value === value);
  return (
    <SelectField<string>
      icon="account-group-outline"
      label={t('common.audience')}
      error={isAvailable ? undefined : t('drafts.audienceUnavailable')}
      choices={choices}
      value={value}
      onChange={onChange}
    />
  );
}

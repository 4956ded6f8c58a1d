import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Language, TextFormat } from '../../api/schema';
import { useConfirmedAction } from '../../hooks/useConfirmedAction';
import { RADIUS } from '../../theme/metrics';
import { useColors } from '../../theme/themes';
import {
  buildSource,
  findTranslationError,
  formatLabelInLanguage,
  type TranslatedField,
  type TranslationDraft,
} from '../../utils/translationValues';
import { TextLink } from '../buttons/TextLink';
import { FormattedTextField } from '../forms/FormattedTextField';
import { TextField } from '../inputs/TextField';
import { Column } from '../layout/Flex';
import { Notice } from '../states/Notice';
import { Caption } from '../text/AppText';
import { FormattedText } from '../text/FormattedText';
import { UserText } from '../text/UserText';

type OriginalProps = { fields: TranslatedField[]; format: TextFormat };

function OriginalPanel({ fields, format }: OriginalProps) {
  const { t } = useTranslation();
  const colors = useColors();
  const title = fields.find(({ kind }) => kind === 'title')?.original;
  const body = fields.find(({ kind }) => kind === 'formatted')?.original;
  if (!title && !body) return null;
  return (
    <Column gap={4} style={[styles.panel, { backgroundColor: colors.neutralContainer }]}>
      <Caption>{t('translations.original')}</Caption>
      {title ? (
        <UserText variant="label" selectable>
          {title}
        </UserText>
      ) : null}
      {body ? (
        <FormattedText format={format} color="neutral" selectable>
          {body}
        </FormattedText>
      ) : null}
    </Column>
  );
}

type TranslationFieldsProps = OriginalProps & {
  language: Language;
  draft: TranslationDraft;
  isLocked: boolean;
  isOutdated: boolean;
  showsErrors: boolean;
  /** Null removes the translation. */
  onChange(draft: TranslationDraft | null): void;
};

export function TranslationFields({
  language,
  draft,
  fields,
  format,
  isLocked,
  isOutdated,
  showsErrors,
  onChange,
}: TranslationFieldsProps) {
  const { t, i18n } = useTranslation();
  const { texts } = draft;
  const source = buildSource(fields);
  const remove = useConfirmedAction(
    {
      title: t('translations.removeTitle'),
      message: t('translations.removeMessage'),
      confirmLabel: t('translations.remove'),
    },
    () => onChange(null),
  );

  function renderField(field: TranslatedField) {
    const { key, kind, original } = field;
    if (!field.limits.minLength && !original && !texts[key]) return null;
    const inputProps = {
      label: formatLabelInLanguage(field.label, language),
      value: texts[key] ?? '',
      style: styles[i18n.dir(language)],
      error: showsErrors ? findTranslationError(field, fields, texts) : undefined,
      onChangeText: (text: string) =>
        onChange({ ...draft, source, texts: { ...texts, [key]: text } }),
    };
    if (kind === 'formatted' && !isLocked) {
      return <FormattedTextField key={key} format={format} {...inputProps} />;
    }
    return (
      <TextField
        key={key}
        editable={!isLocked}
        multiline={kind === 'formatted' || kind === 'multiline'}
        hint={kind === 'line' || kind === 'multiline' ? original : undefined}
        {...inputProps}
      />
    );
  }

  return (
    <>
      {isLocked && <Notice icon="lock-outline" tone="amber" message={t('translations.locked')} />}
      {isOutdated && (
        <Notice
          icon="alert-outline"
          tone="amber"
          message={t('translations.outdated')}
          actionLabel={t('translations.confirm')}
          onAction={() => onChange({ texts, source, isConfirmed: true })}
        />
      )}
      <OriginalPanel fields={fields} format={format} />
      {fields.map(renderField)}
      {!isLocked && <TextLink color="red" label={t('translations.remove')} onPress={remove.run} />}
    </>
  );
}

const styles = StyleSheet.create({
  // Unlike Text, TextInput does not swap left and right in a right-to-left layout.
  ltr: { textAlign: 'left' },
  rtl: { textAlign: 'right' },
  panel: { padding: 16, borderRadius: RADIUS.card },
});

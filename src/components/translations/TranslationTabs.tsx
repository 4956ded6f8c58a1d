import { type PropsWithChildren, useState } from 'react';
import { type Control, type SetValueConfig, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useListMemberLanguagesQuery } from '../../api/languages';
import type { Language } from '../../api/schema';
import { LANGUAGE_NAMES, LANGUAGES } from '../../i18n/languages';
import {
  buildSource,
  findTranslation,
  getTranslationName,
  type TextValues,
  type TranslatedField,
  type TranslationDraft,
  type TranslationName,
} from '../../utils/translationValues';
import { AddChip, ChipRow } from '../inputs/ChipRow';
import { ChoiceSheet } from '../overlays/ChoiceSheet';
import { AddTranslationContext } from './AddTranslationRow';
import { OutdatedTranslationsNotice, UntranslatedReadersNotice } from './notices';
import { TranslationFields } from './TranslationFields';
import { useSelectedLanguage } from './useSelectedLanguage';

type EditorValues = TextValues & { communityId: string };

type TranslationTabsProps<Values extends EditorValues> = PropsWithChildren<{
  form: {
    control: Control<Values>;
    setValue(name: TranslationName, draft: TranslationDraft | null, config: SetValueConfig): void;
  };
  listFields(values: NoInfer<Values>): TranslatedField[];
  lockedLanguages?: Language[];
}>;

/** Switches an editor between its own fields, which hold the original, and each translation. */
export function TranslationTabs<Values extends EditorValues>({
  form,
  listFields,
  lockedLanguages = [],
  children,
}: TranslationTabsProps<Values>) {
  const { t } = useTranslation();
  const values = useWatch({ control: form.control, compute: (allValues: Values) => allValues });
  const usages = useListMemberLanguagesQuery(values.communityId).data ?? [];
  const { language, selectLanguage, isInvalid } = useSelectedLanguage(form.control);
  const [isAdding, setIsAdding] = useState(false);

  const fields = listFields(values);
  const source = buildSource(fields);
  const draft = language && values[getTranslationName(language)];
  const tabLanguages = LANGUAGES.filter((code) => values[getTranslationName(code)]);
  const otherLanguages = LANGUAGES.filter((code) => !tabLanguages.includes(code));
  const outdatedLanguages = tabLanguages.filter(
    (code) => (findTranslation(values, code)?.source ?? source) !== source,
  );
  const hasTabs = tabLanguages.length > 0 || usages.length > 1;
  const chooseLanguage = otherLanguages.length > 0 ? () => setIsAdding(true) : undefined;

  function setDraft(code: Language, newDraft: TranslationDraft | null) {
    form.setValue(getTranslationName(code), newDraft, { shouldValidate: isInvalid });
    selectLanguage(newDraft && code);
  }

  function buildChoice(code: Language) {
    const count = usages.find((usage) => usage.language === code)?.memberCount ?? 0;
    const hint = usages.length > 0 ? t('members.count', { count }) : undefined;
    return { value: code, label: LANGUAGE_NAMES[code], hint };
  }

  return (
    <AddTranslationContext value={chooseLanguage}>
      {hasTabs && (
        <ChipRow<Language | null>
          isInset
          choices={[
            { value: null, label: t('translations.original') },
            ...tabLanguages.map(buildChoice),
          ]}
          value={draft && language}
          onChange={selectLanguage}
        >
          {chooseLanguage && (
            <AddChip label={t('translations.translation')} onPress={chooseLanguage} />
          )}
        </ChipRow>
      )}
      {language && draft ? (
        <TranslationFields
          key={language}
          language={language}
          draft={draft}
          fields={fields}
          format={values.textFormat}
          isLocked={lockedLanguages.includes(language)}
          isOutdated={outdatedLanguages.includes(language)}
          showsErrors={isInvalid}
          onChange={(newDraft) => setDraft(language, newDraft)}
        />
      ) : (
        <>
          <OutdatedTranslationsNotice languages={outdatedLanguages} />
          {children}
        </>
      )}
      {hasTabs && (
        <UntranslatedReadersNotice
          usages={usages.filter((usage) => otherLanguages.includes(usage.language))}
        />
      )}
      {isAdding && (
        <ChoiceSheet<Language>
          title={t('translations.add')}
          choices={otherLanguages.map(buildChoice)}
          value={undefined}
          onChange={(code) => setDraft(code, { texts: {}, source, isConfirmed: false })}
          onClose={() => setIsAdding(false)}
        />
      )}
    </AddTranslationContext>
  );
}

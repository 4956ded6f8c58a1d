import { createContext, useContext } from 'react';
import { useTranslation } from 'react-i18next';
import { Icon } from '../graphics/Icon';
import { RowGroup } from '../layout/Card';
import { ListRow } from '../layout/ListRow';

export const AddTranslationContext = createContext<(() => void) | undefined>(undefined);

/** Belongs inside `TranslationTabs`, which has no tabs while all members use one language. */
export function AddTranslationRow() {
  const { t } = useTranslation();
  const chooseLanguage = useContext(AddTranslationContext);
  if (!chooseLanguage) return null;
  return (
    <RowGroup>
      <ListRow
        title={t('translations.add')}
        leading={<Icon name="translate" color="neutral" />}
        onPress={chooseLanguage}
      />
    </RowGroup>
  );
}

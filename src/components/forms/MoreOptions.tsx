import { type PropsWithChildren, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Icon } from '../graphics/Icon';
import { RowGroup } from '../layout/Card';
import { ListRow } from '../layout/ListRow';

type MoreOptionsProps = PropsWithChildren<{
  /** Starts expanded, so that a chosen value is not overlooked. */
  isInUse?: boolean;
  /** Keeps the section expanded. */
  hasError?: boolean;
}>;

/** An editor's advanced fields, collapsed until they are asked for. */
export function MoreOptions({ isInUse = false, hasError = false, children }: MoreOptionsProps) {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(isInUse);
  if (hasError && !isExpanded) setIsExpanded(true);

  return (
    <>
      <RowGroup>
        <ListRow
          title={t('common.advancedOptions')}
          leading={<Icon name="tune" color="neutral" />}
          trailing={<Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} color="neutral" />}
          isExpanded={isExpanded}
          onPress={() => setIsExpanded(!isExpanded)}
        />
      </RowGroup>
      {isExpanded && children}
    </>
  );
}

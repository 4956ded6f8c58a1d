import { useTranslation } from 'react-i18next';
import type { RosterEntryResponse } from '../../../api/schema';
import { IconTile } from '../../../components/graphics/Tile';
import { RowGroup } from '../../../components/layout/Card';
import { ListRow } from '../../../components/layout/ListRow';
import type { IconName } from '../../../constants/icons';
import { useCommunityLabel } from '../../../hooks/useCommunities';
import { LANGUAGE_NAMES } from '../../../i18n/languages';

type Fact = { icon: IconName; label: string; value: string | null | undefined };

export function EntryFacts({ entry }: { entry: RosterEntryResponse }) {
  const { t } = useTranslation();
  const subCommunityLabel = useCommunityLabel(entry.subCommunityId ?? undefined);
  const languageName = entry.language && LANGUAGE_NAMES[entry.language];
  const facts: Fact[] = [
    { icon: 'home-outline', label: t('rosterFields.household'), value: entry.household },
    { icon: 'file-tree-outline', label: t('rosterFields.sub_community'), value: subCommunityLabel },
    { icon: 'email-outline', label: t('rosterFields.email'), value: entry.email },
    { icon: 'translate', label: t('rosterFields.language'), value: languageName },
    { icon: 'link-variant', label: t('roster.account'), value: entry.memberName },
  ];

  return (
    <RowGroup>
      {facts.map(({ icon, label, value }) =>
        value ? (
          <ListRow
            key={icon}
            leading={<IconTile icon={icon} tone="primary" />}
            title={value}
            subtitle={label}
          />
        ) : null,
      )}
    </RowGroup>
  );
}

import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useListMembersInfiniteQuery } from '../../../api/memberships';
import { flattenPages } from '../../../api/paging';
import type { Succession, UserSummary } from '../../../api/schema';
import { Button } from '../../../components/buttons/Button';
import { ChoiceCard } from '../../../components/inputs/ChoiceList';
import { SearchField } from '../../../components/inputs/SearchField';
import { FieldButton } from '../../../components/inputs/SelectField';
import { BottomSheet } from '../../../components/overlays/BottomSheet';
import { NoMatchesState } from '../../../components/states/EmptyState';
import { Notice } from '../../../components/states/Notice';
import { QueryFallback } from '../../../components/states/QueryFallback';
import { useSession } from '../../../context/SessionContext';
import { formatUserName } from '../../../i18n/formatNames';

type SuccessionFieldProps = {
  succession: Succession;
  successor: UserSummary | null;
  onChange(user: UserSummary): void;
};

function SuccessorSearch({ succession, successor, onChange }: SuccessionFieldProps) {
  const { t } = useTranslation();
  const { profile } = useSession();
  const [searchText, setSearchText] = useState('');
  const query = useListMembersInfiniteQuery({
    communityId: succession.communityId,
    query: searchText,
  });
  const candidates = flattenPages(query.currentData).filter(({ userId }) => userId !== profile?.id);

  return (
    <>
      <SearchField label={t('members.search')} onSearch={setSearchText} />
      {!query.currentData && <QueryFallback query={query} skeleton="rows" />}
      {query.currentData && candidates.length === 0 && <NoMatchesState />}
      {candidates.map(({ userId: id, displayName, nameTag, role }) => (
        <ChoiceCard
          key={id}
          role="radio"
          label={formatUserName({ displayName, nameTag })}
          hint={t(`roles.${role}`)}
          isChecked={id === successor?.id}
          onPress={() => onChange({ id, displayName, nameTag })}
        />
      ))}
      {query.hasNextPage && (
        <Button
          variant="text"
          label={t('common.loadMore')}
          isBusy={query.isFetching}
          onPress={query.fetchNextPage}
        />
      )}
    </>
  );
}

export function SuccessionField({ succession, successor, onChange }: SuccessionFieldProps) {
  const { t } = useTranslation();
  const [isChoosing, setIsChoosing] = useState(false);
  const name = succession.communityName;
  const label = t('deletion.successor', { name });

  function selectSuccessor(user: UserSummary) {
    setIsChoosing(false);
    onChange(user);
  }

  if (!successor) {
    return <Notice icon="alert-outline" tone="red" message={t('deletion.lastMember', { name })} />;
  }
  return (
    <>
      <FieldButton
        icon="shield-account-outline"
        label={label}
        valueText={formatUserName(successor)}
        onPress={() => setIsChoosing(true)}
      />
      {isChoosing && (
        <BottomSheet title={label} onClose={() => setIsChoosing(false)}>
          <SuccessorSearch
            succession={succession}
            successor={successor}
            onChange={selectSuccessor}
          />
        </BottomSheet>
      )}
    </>
  );
}

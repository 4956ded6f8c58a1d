import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/buttons/Button';
import { ConflictSheet } from '../../../components/forms/ConflictSheet';
import { DraftNotice } from '../../../components/forms/EditorScreen';
import { Header } from '../../../components/layout/Header';
import { Screen } from '../../../components/layout/Screen';
import { ScrollBody } from '../../../components/layout/ScrollBody';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useCreateForm } from '../../../hooks/useCreateForm';
import { useAppSelector } from '../../../hooks/useStore';
import { selectLanguage } from '../../../reducers/preferences';
import { showSuccessToast } from '../../../utils/feedback';
import { CommunityFields } from '../CommunityFields';
import { NEW_COMMUNITY_VALUES } from '../communityForm';
import { useCommunityResource } from '../useCommunityResource';

export function CreateCommunityForm({ heading }: { heading: ReactNode }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const appLanguage = useAppSelector(selectLanguage);
  const form = useCreateForm({
    draftKey: 'community:new',
    resource: useCommunityResource(),
    defaultValues: { ...NEW_COMMUNITY_VALUES, language: appLanguage },
    onCreated(_community, { name }) {
      showSuccessToast(t('communities.created', { name }));
      navigation.popTo('Tabs', { screen: 'Home' });
    },
  });

  return (
    <Screen
      header={<Header />}
      footer={
        <Button
          label={t('communities.create')}
          isBusy={form.submit.isBusy}
          onPress={form.submit.run}
        />
      }
    >
      <ScrollBody>
        {heading}
        <DraftNotice form={form} />
        <CommunityFields control={form.control} />
      </ScrollBody>
      {form.conflictChoice && <ConflictSheet {...form.conflictChoice} />}
    </Screen>
  );
}

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useCreateCommunityMutation } from '../../../api/communities';
import { Button } from '../../../components/buttons/Button';
import { DraftNotice } from '../../../components/forms/EditorScreen';
import { Header } from '../../../components/layout/Header';
import { Screen } from '../../../components/layout/Screen';
import { ScrollBody } from '../../../components/layout/ScrollBody';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useDraftForm } from '../../../hooks/useDraftForm';
import { useAppSelector } from '../../../hooks/useStore';
import { selectLanguage } from '../../../reducers/preferences';
import { showSuccessToast } from '../../../utils/feedback';
import { CommunityFields } from '../CommunityFields';
import { COMMUNITY_SCHEMA, NEW_COMMUNITY_VALUES } from '../communityForm';

export function CreateCommunityForm({ heading }: { heading: ReactNode }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const appLanguage = useAppSelector(selectLanguage);
  const [createCommunity] = useCreateCommunityMutation();
  const form = useDraftForm({
    draftKey: 'community:new',
    schema: COMMUNITY_SCHEMA,
    defaultValues: { ...NEW_COMMUNITY_VALUES, language: appLanguage },
    async onSubmit({ name, description, language, requiresApproval, joinQuestion }, id) {
      await createCommunity({
        id,
        name,
        description,
        language,
        requiresApproval,
        joinQuestion,
      }).unwrap();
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
    </Screen>
  );
}

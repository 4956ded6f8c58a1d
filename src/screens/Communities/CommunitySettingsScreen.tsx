import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useUpdateCommunityMutation } from '../../api/communities';
import { Button } from '../../components/buttons/Button';
import { CommunityLoader } from '../../components/content/CommunityLoader';
import { EditorScreen } from '../../components/forms/EditorScreen';
import { FormSwitch } from '../../components/forms/FormFields';
import { RowGroup } from '../../components/layout/Card';
import type { CommunityTabProps, ScreenProps } from '../../constants/routes';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useExport } from '../../hooks/useDownloads';
import { useDraftForm } from '../../hooks/useDraftForm';
import { showSuccessToast } from '../../utils/feedback';
import { closeScreen } from '../../utils/navigation';
import { CommunityFields } from './CommunityFields';
import { COMMUNITY_SCHEMA, pickChangedValues, pickFormValues } from './communityForm';

function CommunitySettingsForm({ community }: CommunityTabProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const [updateCommunity] = useUpdateCommunityMutation();
  const exportRecords = useExport(`/communities/${community.id}/export`, community.name, 'json');
  const [initialValues] = useState(() => pickFormValues(community));
  const form = useDraftForm({
    draftKey: `community:${community.id}`,
    schema: COMMUNITY_SCHEMA,
    defaultValues: initialValues,
    async onSubmit(values) {
      // Sending an untouched field would revert another organizer's change to it.
      await updateCommunity({
        id: community.id,
        ...pickChangedValues(values, initialValues),
      }).unwrap();
      showSuccessToast(t('common.saved'));
      closeScreen(navigation);
    },
  });

  return (
    <EditorScreen title={t('communities.settings')} submitLabel={t('common.save')} form={form}>
      <CommunityFields control={form.control} />
      <RowGroup>
        <FormSwitch
          control={form.control}
          name="membersCanUpload"
          label={t('communities.membersCanUpload')}
        />
        <FormSwitch
          control={form.control}
          name="calendarFeedEnabled"
          label={t('communities.calendarFeed')}
          hint={t('communities.calendarFeedHint')}
        />
      </RowGroup>
      {community.canPublish && (
        <Button
          variant="tonal"
          icon="tray-arrow-down"
          label={t('communities.export')}
          isBusy={exportRecords.isBusy}
          onPress={exportRecords.run}
        />
      )}
    </EditorScreen>
  );
}

export function CommunitySettingsScreen({ route }: ScreenProps<'CommunitySettings'>) {
  return (
    <CommunityLoader communityId={route.params.communityId}>
      {(community) => <CommunitySettingsForm community={community} />}
    </CommunityLoader>
  );
}

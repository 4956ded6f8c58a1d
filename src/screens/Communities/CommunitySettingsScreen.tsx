import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/buttons/Button';
import { CommunityLoader } from '../../components/content/CommunityLoader';
import { EditorScreen } from '../../components/forms/EditorScreen';
import { FormSwitch } from '../../components/forms/FormFields';
import { RowGroup } from '../../components/layout/Card';
import { Notice } from '../../components/states/Notice';
import type { CommunityTabProps, ScreenProps } from '../../constants/routes';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useEditForm } from '../../hooks/useEditForm';
import { useExport } from '../../hooks/useExport';
import { showSuccessToast } from '../../utils/feedback';
import { closeScreen } from '../../utils/navigation';
import { CommunityFields } from './CommunityFields';
import { useCommunityResource } from './useCommunityResource';

function CommunitySettingsForm({ community }: CommunityTabProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const exportRecords = useExport(`/communities/${community.id}/export`, community.name, 'json');
  const form = useEditForm({
    draftKey: `community:${community.id}`,
    resource: useCommunityResource(),
    item: community,
    onSaved() {
      showSuccessToast(t('common.saved'));
      closeScreen(navigation);
    },
  });
  const requiresApproval = useWatch({ control: form.control, name: 'requiresApproval' });

  return (
    <EditorScreen title={t('communities.settings')} submitLabel={t('common.save')} form={form}>
      <CommunityFields control={form.control} />
      {community.requiresApproval && !requiresApproval && (
        <Notice icon="account-check-outline" tone="amber" message={t('communities.admitWaiting')} />
      )}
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
        <FormSwitch
          control={form.control}
          name="emailIncludesText"
          label={t('emailAlerts.includeText')}
          hint={t('emailAlerts.includeTextHint')}
        />
      </RowGroup>
      {community.role === 'organizer' && (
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

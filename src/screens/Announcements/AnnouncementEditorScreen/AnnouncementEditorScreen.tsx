import { useGetAnnouncementQuery } from '../../../api/announcements';
import type { AnnouncementDetail } from '../../../api/schema';
import { FallbackScreen } from '../../../components/states/QueryFallback';
import type { ScreenProps } from '../../../constants/routes';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useCreateForm } from '../../../hooks/useCreateForm';
import { useEditForm } from '../../../hooks/useEditForm';
import { closeScreen, replaceScreen } from '../../../utils/navigation';
import { AnnouncementEditor } from './AnnouncementEditor';
import { buildAnnouncementValues } from './announcementForm';
import { useAnnouncementResource } from './useAnnouncementResource';

function CreateForm({ communityId }: { communityId: string }) {
  const navigation = useAppNavigation();
  const form = useCreateForm({
    draftKey: `announcement:${communityId}`,
    resource: useAnnouncementResource(),
    defaultValues: buildAnnouncementValues(communityId),
    onCreated: ({ id }) => replaceScreen(navigation, 'Announcement', { announcementId: id }),
  });
  return <AnnouncementEditor form={form} />;
}

function EditForm({ announcement }: { announcement: AnnouncementDetail }) {
  const navigation = useAppNavigation();
  const form = useEditForm({
    draftKey: `announcement:${announcement.id}`,
    resource: useAnnouncementResource(),
    item: announcement,
    onSaved: () => closeScreen(navigation),
  });
  return <AnnouncementEditor form={form} announcement={announcement} />;
}

function EditFormLoader({ announcementId }: { announcementId: string }) {
  const query = useGetAnnouncementQuery(announcementId);
  if (!query.currentData) return <FallbackScreen query={query} />;
  return <EditForm announcement={query.currentData} />;
}

export function AnnouncementEditorScreen({ route: { params } }: ScreenProps<'AnnouncementEditor'>) {
  return 'announcementId' in params ? <EditFormLoader {...params} /> : <CreateForm {...params} />;
}

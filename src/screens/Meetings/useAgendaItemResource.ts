import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import {
  useCreateAgendaItemMutation,
  useLazyGetAgendaItemQuery,
  useUpdateAgendaItemMutation,
} from '../../api/agenda';
import { LIMITS } from '../../api/limits';
import type { AgendaItemDetail } from '../../api/schema';
import type { CreatableResource } from '../../hooks/useCreateForm';
import {
  ATTACHMENT_CHANGES_SCHEMA,
  listRemovedAttachmentIds,
  listUnsavedAttachments,
} from '../../utils/attachments';
import { buildTextSchema } from '../../utils/validation';

const SCHEMA = ATTACHMENT_CHANGES_SCHEMA.extend({
  communityId: z.string(),
  title: buildTextSchema(LIMITS.AgendaItemCreate.title),
  body: buildTextSchema(LIMITS.AgendaItemCreate.body),
});

export type AgendaItemValues = z.infer<typeof SCHEMA>;

export function buildItemValues({
  communityId,
  title = '',
  body = '',
}: {
  communityId: string;
  title?: string;
  body?: string;
}): AgendaItemValues {
  return { communityId, title, body, addedAttachments: [], removedAttachmentIds: [] };
}

function buildContent({ title, body, addedAttachments }: AgendaItemValues) {
  return { title, body, attachmentIds: addedAttachments.map(({ id }) => id) };
}

export function useAgendaItemResource(
  meetingId: string,
): CreatableResource<AgendaItemValues, AgendaItemDetail> {
  const { t } = useTranslation();
  const [getItem] = useLazyGetAgendaItemQuery();
  const [createItem] = useCreateAgendaItemMutation();
  const [updateItem] = useUpdateAgendaItemMutation();
  return {
    schema: SCHEMA,
    mergeFields: {
      communityId: null,
      title: { label: t('common.title'), formatValue: ({ title }) => title },
      body: { label: t('common.optionalDescription'), formatValue: ({ body }) => body },
      addedAttachments: null,
      removedAttachmentIds: null,
    },
    buildValues: buildItemValues,
    scopeName: 'communityId',
    detachValues: (values, { attachments }) => ({
      addedAttachments: listUnsavedAttachments(values, attachments),
    }),
    fetchItem: (id) => getItem(id).unwrap(),
    createItem: (id, values) => createItem({ id, meetingId, ...buildContent(values) }).unwrap(),
    updateItem: ({ id, version, attachments }, values) =>
      updateItem({
        id,
        expectedVersion: version,
        ...buildContent(values),
        removedAttachmentIds: listRemovedAttachmentIds(values, attachments),
      }).unwrap(),
  };
}

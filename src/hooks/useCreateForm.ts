import { useEffect, useEffectEvent, useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useConfirm } from '../context/ConfirmContext';
import { formatCommunityName } from '../i18n/formatNames';
import { selectIsOnline } from '../reducers/connectivity';
import { getFailureCode } from '../utils/errors';
import { listChangedNames } from '../utils/merge';
import { useCommunities } from './useCommunities';
import { type DraftForm, useDraftForm } from './useDraftForm';
import { type UpdatableResource, useMergedSave, type EditableItem } from './useMergedSave';
import { useAppSelector } from './useStore';

export type CreatableResource<
  Values extends FieldValues,
  Item extends EditableItem,
> = UpdatableResource<Values, Item> & {
  /** The field with the id of the community that contains the item. No edit can change it. */
  scopeName: keyof Values & string;
  /** Replaces the values that belong to `item`, and that a second item cannot have. */
  detachValues?(values: Values, item: Item): Partial<Values>;
  /** Resolves with the existing item if an earlier request with this `id` created it. */
  createItem(id: string, values: Values): Promise<Item>;
};

type CreateFormOptions<Values extends FieldValues, Item extends EditableItem> = {
  draftKey: string;
  resource: CreatableResource<Values, Item>;
  defaultValues: NoInfer<Values>;
  onCreated(item: Item, values: Values): void;
  /** Takes over the values while the server is unreachable, for an item that can be sent later. */
  onOffline?(id: string, values: Values): void;
};

/** Creates one item. A retry after a lost response saves its changes as an edit of that item. */
export function useCreateForm<Values extends FieldValues, Item extends EditableItem>({
  draftKey,
  resource,
  defaultValues,
  onCreated,
  onOffline,
}: CreateFormOptions<Values, Item>): DraftForm<Values> {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const communities = useCommunities();
  const isOnline = useAppSelector(selectIsOnline);
  const { saveEdit, conflictChoice } = useMergedSave(resource);
  const [publishedItem, setPublishedItem] = useState<Item>();

  async function createOrFetchItem(id: string, values: Values): Promise<Item> {
    try {
      return await resource.createItem(id, values);
    } catch (error) {
      if (getFailureCode(error) !== 'id_conflict') throw error;
    }
    // An earlier attempt created the item in another scope, or it has been deleted since.
    try {
      return await resource.fetchItem(id);
    } catch (error) {
      if (getFailureCode(error) !== 'not_found') throw error;
    }
    return resource.createItem(form.renewRequestId(), values);
  }

  /** The changed text must not reach an audience that the user has deselected, unless they agree. */
  function confirmScope(scopeId: string): Promise<boolean> {
    const scope = communities.find(({ id }) => id === scopeId);
    const name = scope && formatCommunityName(scope, communities);
    return confirm({
      title: t('drafts.otherScopeTitle', { name }),
      message: t('drafts.otherScopeMessage'),
      confirmLabel: t('drafts.saveThere'),
    });
  }

  async function correctItem(item: Item, values: Values, sentValues: FieldValues[]) {
    const savedValues = resource.buildValues(item);
    const scopeId = savedValues[resource.scopeName];
    if (scopeId !== values[resource.scopeName]) {
      setPublishedItem(item);
      if (!(await confirmScope(scopeId))) return false;
      form.setValues({ ...values, [resource.scopeName]: scopeId });
    }
    // Nobody has edited version 1, though the server may have normalized its values.
    const baseValues = item.version === 1 ? savedValues : { ...values, ...sentValues[0] };
    return saveEdit(item, { values, baseValues, sentValues }, item.id);
  }

  const form = useDraftForm({
    draftKey,
    schema: resource.schema,
    fieldsByFailure: resource.fieldsByFailure,
    defaultValues,
    // A default such as a date can differ when the draft is restored.
    listDraftNames: () => Object.keys(defaultValues),
    async onSubmit(values, { requestId, sentValues }): Promise<'cancelled' | void> {
      const hasChanged = sentValues.some((sent) => listChangedNames(values, sent).length > 0);
      try {
        const item = await createOrFetchItem(requestId, values);
        if (hasChanged && !(await correctItem(item, values, sentValues))) return 'cancelled';
        return onCreated(item, values);
      } catch (error) {
        if (!onOffline || hasChanged || getFailureCode(error) !== 'offline') throw error;
        return onOffline(requestId, values);
      }
    },
  });

  const detectPublication = useEffectEvent(() => {
    const { requestId, sentValues } = form.getHistory();
    if (!form.isRestored || sentValues.length === 0) return;
    resource.fetchItem(requestId).then(setPublishedItem, () => setPublishedItem(undefined));
  });
  useEffect(() => {
    if (isOnline) detectPublication();
  }, [isOnline]);

  function detachFromItem(item: Item) {
    form.renewRequestId();
    form.setValues(resource.detachValues?.(form.getValues(), item) ?? {});
    setPublishedItem(undefined);
  }

  function discardDraft() {
    form.discardDraft();
    setPublishedItem(undefined);
  }

  return {
    ...form,
    discardDraft,
    conflictChoice,
    detachFromPublished: publishedItem && (() => detachFromItem(publishedItem)),
  };
}

import { useTranslation } from 'react-i18next';
import { useGetFileStoreQuery } from '../../api/files';
import { ChoiceSheet } from '../../components/overlays/ChoiceSheet';
import { useAction } from '../../hooks/useAction';
import { ROOT_PATH } from './paths';

type MoveSheetProps = {
  communityId: string;
  currentPath: string;
  /** The directory that is being moved, which cannot go into itself. */
  excludedPath?: string;
  onMove(path: string): Promise<unknown>;
  onClose(): void;
};

export function MoveSheet({
  communityId,
  currentPath,
  excludedPath,
  onMove,
  onClose,
}: MoveSheetProps) {
  const { t } = useTranslation();
  const directories = useGetFileStoreQuery(communityId).currentData?.directories ?? [];
  const move = useAction(async (path: string) => {
    if (path !== currentPath) await onMove(path);
  });
  const choices = directories
    .filter(({ path }) => !excludedPath || !`${path}/`.startsWith(`${excludedPath}/`))
    .map(({ path }) => ({ value: path, label: path.slice(1).replaceAll('/', ' / ') }));

  return (
    <ChoiceSheet
      title={t('files.move')}
      choices={[{ value: ROOT_PATH, label: t('tabs.files') }, ...choices]}
      value={currentPath}
      onChange={move.run}
      onClose={onClose}
    />
  );
}

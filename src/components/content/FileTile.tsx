import { FEATURE_ICONS, type TonedIcon } from '../../constants/icons';
import { IconTile } from '../graphics/Tile';

const FILE_ICONS: [RegExp, TonedIcon][] = [
  [/\.pdf$/i, { icon: 'file-pdf-box', tone: 'red' }],
  [/\.(docx?|odt|rtf|pages)$/i, { icon: 'file-word-box', tone: 'blue' }],
  [/\.(xlsx?|ods|csv|numbers)$/i, { icon: 'file-table-box', tone: 'green' }],
  [/\.(jpe?g|png|gif|webp|heic)$/i, { icon: 'image-outline', tone: 'plum' }],
  [/\.(zip|7z|gz)$/i, { icon: 'folder-zip-outline', tone: 'amber' }],
];

export function FileTile({ name }: { name: string }) {
  const [, icon = FEATURE_ICONS.files] = FILE_ICONS.find(([pattern]) => pattern.test(name)) ?? [];
  return <IconTile {...icon} />;
}

export const ROOT_PATH = '/';

export function joinPath(parentPath: string, name: string): string {
  return parentPath === ROOT_PATH ? `/${name}` : `${parentPath}/${name}`;
}

const FILE_EXTENSION = /\.\d?[a-z][a-z\d]{0,6}$/i;

/** Phones open a file by its extension, so `newName` gets that of `oldName`. */
export function preserveExtension(oldName: string, newName: string): string {
  const oldExtension = FILE_EXTENSION.exec(oldName)?.[0] ?? '';
  return newName.toLowerCase().endsWith(oldExtension.toLowerCase())
    ? newName
    : newName + oldExtension;
}

import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';

/** The pickers and expo-print write here. What a server needs is moved to its own directory. */
const TEMPORARY_DIRECTORY_NAMES = ['DocumentPicker', 'ImagePicker', 'ImageManipulator', 'Print'];

const getDirectoryName = (storageSuffix: string) => `downloads${storageSuffix}`;

/** Each file gets its own directory, so that it keeps its name and never replaces another. */
export function createDestination(storageSuffix: string, name: string): File {
  const directory = new Directory(Paths.cache, getDirectoryName(storageSuffix), randomUUID());
  directory.create({ intermediates: true });
  // `File` leaves [, ], | and ^ in a name unencoded, and java.net.URI rejects them.
  return new File(`${directory.uri}/${encodeURIComponent(name)}`);
}

function deleteCacheDirectory(name: string): void {
  const directory = new Directory(Paths.cache, name);
  if (directory.exists) directory.delete();
}

export function deleteLocalFiles(storageSuffix: string): void {
  deleteCacheDirectory(getDirectoryName(storageSuffix));
}

export function deleteTemporaryFiles(): void {
  TEMPORARY_DIRECTORY_NAMES.forEach(deleteCacheDirectory);
}

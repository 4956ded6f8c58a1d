import type { PickedFile } from '../../src/adapters/types';
import type { DirectoryResponse, FileMetadata, FileStore } from '../../src/api/schema';
import { DANA } from './common';

export function buildFile(overrides: Partial<FileMetadata> = {}): FileMetadata {
  return {
    id: 'bylaws',
    communityId: 'elm',
    directoryPath: '/',
    name: 'Bylaws.pdf',
    mime: 'application/pdf',
    sizeBytes: 2 * 1024 ** 2,
    uploader: DANA,
    createdAt: '2027-01-07T15:00:00Z',
    isHidden: false,
    isOwn: false,
    canManage: false,
    ...overrides,
  };
}

export function buildDirectory(overrides: Partial<DirectoryResponse> = {}): DirectoryResponse {
  return {
    id: 'minutes',
    path: '/Minutes',
    parentPath: '/',
    name: 'Minutes',
    fileCount: 0,
    canManage: false,
    ...overrides,
  };
}

export function buildFileStore(overrides: Partial<FileStore> = {}): FileStore {
  return {
    directories: [],
    minutesCount: 0,
    usedBytes: 2 * 1024 ** 2,
    quotaBytes: 5 * 1024 ** 3,
    ...overrides,
  };
}

export function buildPickedFile(overrides: Partial<PickedFile> = {}): PickedFile {
  return {
    name: 'Bylaws.pdf',
    sizeBytes: 2 * 1024 ** 2,
    uri: 'file:///bylaws.pdf',
    type: 'application/pdf',
    ...overrides,
  };
}

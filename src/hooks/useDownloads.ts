import { useMemo } from 'react';
import { buildAuthorizationHeaders } from '../api/client';
import { useMarkFilesSeenMutation } from '../api/files';
import type { FileMetadata } from '../api/schema';
import { useAdapters } from '../context/AdaptersContext';
import { selectToken } from '../reducers/session';
import { useAction } from './useAction';
import { useRawRequest } from './useRawRequest';
import { useAppSelector } from './useStore';

const EXPORT_MIME_TYPES = {
  ics: 'text/calendar',
  csv: 'text/csv',
  blt: 'text/plain',
  json: 'application/json',
};
const EXPORT_TIMEOUT_MS = 120_000;
const MAX_EXPORT_NAME_LENGTH = 50;

export function buildExportName(title: string, extension: string): string {
  const safeTitle = title.replace(/[\\/:*?"<>|#%.]/g, ' ').replace(/\s+/g, ' ');
  return `${[...safeTitle].slice(0, MAX_EXPORT_NAME_LENGTH).join('').trim() || 'Convoca'}.${extension}`;
}

/** Fetches a document that the server generates. A calendar is opened, and any other shared. */
export function useExport(url: string, title: string, extension: keyof typeof EXPORT_MIME_TYPES) {
  const sendRawRequest = useRawRequest();
  const { fileSharing } = useAdapters();

  return useAction(async () => {
    const content = await sendRawRequest<ArrayBuffer>({
      url,
      responseType: 'arraybuffer',
      timeout: EXPORT_TIMEOUT_MS,
    });
    const file = {
      name: buildExportName(title, extension),
      mimeType: EXPORT_MIME_TYPES[extension],
    };
    const bytes = new Uint8Array(content);
    if (extension === 'ics') await fileSharing.openBytes(file, bytes);
    else await fileSharing.shareBytes(file, bytes);
  });
}

export function useAuthorizedSource(path: string) {
  const { apiUrl } = useAdapters();
  const token = useAppSelector(selectToken);
  return useMemo(
    () => ({ uri: `${apiUrl}${path}`, headers: buildAuthorizationHeaders(token) }),
    [apiUrl, path, token],
  );
}

/** Downloads a stored file, and opens it in a viewer or in the share sheet. */
export function useFileDownload(fileId: string) {
  const sendRawRequest = useRawRequest();
  const { fileSharing } = useAdapters();
  const { uri, headers } = useAuthorizedSource(`/files/${fileId}`);
  const [markSeen] = useMarkFilesSeenMutation();

  async function prepareDownload() {
    // The native download reports no cause, so this request detects being offline or a deletion.
    const { name, mime } = await sendRawRequest<FileMetadata>({ url: `/files/${fileId}/metadata` });
    void markSeen({ fileIds: [fileId] });
    return { name, mimeType: mime };
  }
  const open = useAction(async () =>
    fileSharing.openDownload(await prepareDownload(), uri, headers),
  );
  const share = useAction(async () =>
    fileSharing.shareDownload(await prepareDownload(), uri, headers),
  );

  return { open, share, canOpenInViewer: fileSharing.canOpenInViewer };
}

import { useMemo } from 'react';
import { buildAuthorizationHeaders } from '../api/client';
import { useMarkFilesSeenMutation } from '../api/files';
import type { FileMetadata } from '../api/schema';
import { useAdapters } from '../context/AdaptersContext';
import { selectToken } from '../reducers/session';
import { useAction } from './useAction';
import { useRawRequest } from './useRawRequest';
import { useAppSelector } from './useStore';

const EXPORT_MIME_TYPES = { ics: 'text/calendar', csv: 'text/csv', json: 'application/json' };
const EXPORT_TIMEOUT_MS = 120_000;
const MAX_EXPORT_NAME_LENGTH = 50;

export function buildExportName(title: string, extension: string): string {
  const safeTitle = title.replace(/[\\/:*?"<>|#%.]/g, ' ').replace(/\s+/g, ' ');
  return `${[...safeTitle].slice(0, MAX_EXPORT_NAME_LENGTH).join('').trim() || 'Convoca'}.${extension}`;
}

/** Fetches a document that the server generates, and opens it in the share sheet. */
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
    await fileSharing.shareBytes(file, new Uint8Array(content));
  });
}

export function useFileSource(fileId: string) {
  const { apiUrl } = useAdapters();
  const token = useAppSelector(selectToken);
  return useMemo(
    () => ({ uri: `${apiUrl}/files/${fileId}`, headers: buildAuthorizationHeaders(token) }),
    [apiUrl, fileId, token],
  );
}

/** Downloads a stored file, and opens it in the share sheet. */
export function useFileDownload(fileId: string) {
  const sendRawRequest = useRawRequest();
  const { fileSharing } = useAdapters();
  const { uri, headers } = useFileSource(fileId);
  const [markSeen] = useMarkFilesSeenMutation();

  return useAction(async () => {
    // The native download reports no cause, so this request detects being offline or a deletion.
    const { name, mime } = await sendRawRequest<FileMetadata>({ url: `/files/${fileId}/metadata` });
    void markSeen({ fileIds: [fileId] });
    await fileSharing.shareDownload({ name, mimeType: mime }, uri, headers);
  });
}

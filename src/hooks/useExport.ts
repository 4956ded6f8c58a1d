import { useAdapters } from '../context/AdaptersContext';
import { useAction } from './useAction';
import { useRawRequest } from './useRawRequest';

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

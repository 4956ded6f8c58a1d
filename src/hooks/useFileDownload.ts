import { useMarkFilesSeenMutation } from '../api/files';
import type { FileMetadata } from '../api/schema';
import { useAdapters } from '../context/AdaptersContext';
import { useAction } from './useAction';
import { useAuthorizedSource } from './useAuthorizedSource';
import { useRawRequest } from './useRawRequest';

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

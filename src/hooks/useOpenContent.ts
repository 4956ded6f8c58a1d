import type { SearchResultType } from '../api/schema';
import { usePushScreen } from './usePushScreen';

/** Returns a function that opens the detail screen of any kind of content. */
export function useOpenContent() {
  const pushScreen = usePushScreen();

  return function openContent(type: Exclude<SearchResultType, 'directory'>, id: string): void {
    switch (type) {
      case 'announcement':
        return pushScreen('Announcement', { announcementId: id });
      case 'poll':
        return pushScreen('Poll', { pollId: id });
      case 'thread':
        return pushScreen('Thread', { threadId: id });
      case 'event':
        return pushScreen('Event', { eventId: id });
      case 'minutes':
        return pushScreen('Minutes', { meetingId: id });
      case 'file':
        return pushScreen('File', { fileId: id });
    }
  };
}

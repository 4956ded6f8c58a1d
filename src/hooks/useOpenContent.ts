import type { SearchResultType } from '../api/schema';
import { useAppNavigation } from './useAppNavigation';

/** Returns a function that opens the detail screen of any kind of content. */
export function useOpenContent() {
  const navigation = useAppNavigation();

  return function openContent(type: SearchResultType, id: string): void {
    switch (type) {
      case 'announcement':
        return navigation.push('Announcement', { announcementId: id });
      case 'poll':
        return navigation.push('Poll', { pollId: id });
      case 'thread':
        return navigation.push('Thread', { threadId: id });
      case 'event':
        return navigation.push('Event', { eventId: id });
      case 'file':
        return navigation.push('File', { fileId: id });
    }
  };
}

import type { AnnouncementDetail } from '../../../src/api/schema';
import { buildAnnouncement } from '../../builders/announcements';
import { buildManagedCommunity, buildPage } from '../../builders/common';
import { listRequestBodies, server } from '../../support/fakeServer';
import { pressControl, renderScreen } from '../../support/renderApp';

export const ANNOUNCEMENT_URL = '/announcements/water';
export const ORIGINAL = { title: 'Water off Tuesday', body: 'Fill some bottles.' };
export const SPANISH = { title: 'Corte de agua', body: 'Llenen botellas.' };
export const POLL_TRANSLATION = {
  question: '¿Qué va primero?',
  description: '',
  options: ['Techo', 'Caldera', 'Ascensor'].map((label) => ({ label, description: '' })),
  isOutdated: false,
};

export function renderAnnouncement(
  name: 'Announcement' | 'AnnouncementEditor',
  overrides: Partial<AnnouncementDetail> = {},
) {
  server.onGet(ANNOUNCEMENT_URL).reply(200, buildAnnouncement(overrides));
  server.onPut(ANNOUNCEMENT_URL).reply(200, buildAnnouncement(overrides));
  return renderScreen(name, { announcementId: 'water' });
}

export async function saveEdit(url = ANNOUNCEMENT_URL) {
  await pressControl('Save');
  return listRequestBodies('put', url).at(-1);
}

export function serveBilingualCommunity() {
  server.onGet('/communities').reply(200, buildPage([buildManagedCommunity()]));
  server.onGet('/communities/elm/languages').reply(200, [
    { language: 'en', memberCount: 20 },
    { language: 'ru', memberCount: 5 },
  ]);
}

import { FlashList } from '@shopify/flash-list';
import { fireEvent, screen } from '@testing-library/react-native';
import { StatusBar } from 'expo-status-bar';
import { buildAnnouncement } from '../../builders/announcements';
import { buildCommunity, buildManagedCommunity, buildPage } from '../../builders/common';
import { buildImage } from '../../builders/images';
import { buildMember } from '../../builders/members';
import { listRequestBodies, server } from '../../support/fakeServer';
import { pressSheetButton } from '../../support/openSheet';
import { advanceTime, pressControl, renderScreen } from '../../support/renderApp';

async function scrollList(offset: number, contentHeight: number) {
  fireEvent.scroll(screen.UNSAFE_getByType(FlashList), {
    nativeEvent: {
      contentOffset: { y: offset },
      contentSize: { height: contentHeight },
      layoutMeasurement: { height: 500 },
    },
  });
  await advanceTime();
}

it('shows what awaits the user on the card of a community', async () => {
  const counts = { unacknowledgedCount: 1, pollCount: 2, reviewCount: 0 };
  server
    .onGet('/dashboard/communities')
    .reply(200, [{ communityId: 'elm', ...counts, nextEvent: null, firstStaff: [] }]);

  await renderScreen('Tabs', { screen: 'Communities' });

  expect(screen.getByText('1 to confirm')).toBeOnTheScreen();
  expect(screen.getByText('2 to vote on')).toBeOnTheScreen();
  expect(screen.queryByText(/to review/)).not.toBeOnTheScreen();
});

describe('the header', () => {
  it.each([
    ['collapses over a long list', 2000, 0],
    ['stays expanded over a list that would fit after collapsing', 600, 1],
  ])('%s', async (_title, contentHeight, expectedLinkCount) => {
    await renderScreen('Community', { communityId: 'elm' });

    await scrollList(80, contentHeight);

    expect(screen.queryAllByText('About')).toHaveLength(expectedLinkCount);
  });

  it.each([
    [{ scene: 'garden' } as const, 'dark'],
    [{ imageId: 'image-1' }, 'light'],
  ])('gives the cover %j a %s status bar', async (cover, expectedStyle) => {
    server.onGet('/communities').reply(200, buildPage([buildCommunity({ cover })]));

    await renderScreen('Community', { communityId: 'elm' });

    expect(screen.UNSAFE_getByType(StatusBar).props.style).toBe(expectedStyle);
  });

  it('opens About, with the description and the organizers', async () => {
    const organizer = buildMember({ displayName: 'Dana Reyes', role: 'organizer' });
    server
      .onGet('/communities')
      .reply(200, buildPage([buildCommunity({ description: 'Neighbors' })]));
    server.onGet('/communities/elm/members').reply(200, buildPage([organizer]));
    await renderScreen('Community', { communityId: 'elm' });

    await pressControl('About');

    expect(screen.getByText('Neighbors')).toBeOnTheScreen();
    expect(screen.getByText('Dana Reyes')).toBeOnTheScreen();
  });
});

describe('an organizer', () => {
  const announcement = buildAnnouncement();
  const pinUrl = `/communities/elm/pins/announcement/${announcement.id}`;

  beforeEach(() => {
    server.onGet('/communities').reply(200, buildPage([buildManagedCommunity()]));
    server.onGet(`/announcements/${announcement.id}`).reply(200, announcement);
  });

  it('uploads a photo and saves it as the cover', async () => {
    server.onPost('/images').reply(201, buildImage());
    const { adapters } = await renderScreen('CoverEditor', { communityId: 'elm' });
    adapters.photoStore.pickPhotos.mockResolvedValue([buildImage({ id: 'new', isLocal: true })]);

    await pressControl(/^Choose/);
    await pressControl('Save');

    expect(listRequestBodies('put', '/communities/elm/cover')).toEqual([{ imageId: 'new' }]);
  });

  it('recovers a shot for the cover after Android closed the app', async () => {
    server.onPost('/images').reply(201, buildImage());
    const { adapters } = await renderScreen('CoverEditor', { communityId: 'elm' });
    adapters.photoStore.recoverPhotos.mockResolvedValueOnce([buildImage({ isLocal: true })]);

    await pressControl('Take a photo');
    await pressControl('Save');

    expect(listRequestBodies('put', '/communities/elm/cover')).toEqual([{ imageId: 'mold' }]);
  });

  it("does not claim a parent's photo when saving an unchanged cover", async () => {
    const parent = buildManagedCommunity({ cover: { imageId: 'street' } });
    const child = buildManagedCommunity({ id: 'building-a', parentId: 'elm' });
    server.onGet('/communities').reply(200, buildPage([parent, child]));
    await renderScreen('CoverEditor', { communityId: 'building-a' });

    await pressControl('Save');

    expect(listRequestBodies('put', '/communities/building-a/cover')).toEqual([]);
  });

  it('pins an announcement', async () => {
    await renderScreen('Announcement', { announcementId: announcement.id });

    await pressControl('Menu');
    await pressControl('Pin for everyone');

    expect(listRequestBodies('put', pinUrl)).toHaveLength(1);
  });

  it('opens a pin and unpins it', async () => {
    server
      .onGet('/communities/elm/pins')
      .reply(200, [{ type: 'announcement', id: announcement.id, title: 'Who to call' }]);
    await renderScreen('Community', { communityId: 'elm' });

    await pressControl('Who to call', 'link');
    await pressControl('Menu');
    await pressControl('Unpin');

    expect(listRequestBodies('delete', pinUrl)).toHaveLength(1);
  });
});

it('uploads and saves a profile photo', async () => {
  server.onPost('/images').reply(201, buildImage());
  const { adapters } = await renderScreen('DisplayName');
  adapters.photoStore.pickPhotos.mockResolvedValue([buildImage({ id: 'new', isLocal: true })]);

  await pressControl('Add a photo');
  await pressControl(/^Choose/);

  expect(listRequestBodies('put', '/me/photo')).toEqual([{ imageId: 'new' }]);
});

describe('a profile photo that is recovered after Android closed the app', () => {
  beforeEach(async () => {
    server.onPost('/images').reply(201, buildImage());
    const { adapters } = await renderScreen('DisplayName');
    adapters.photoStore.recoverPhotos.mockResolvedValueOnce([buildImage({ isLocal: true })]);
    await pressControl('Add a photo');
    await pressControl('Take a photo');
  });

  it('is not uploaded before the user agrees', () => {
    expect(server.history.post.filter(({ url }) => url === '/images')).toEqual([]);
  });

  it('is saved once the user agrees', async () => {
    await pressSheetButton('Save');

    expect(listRequestBodies('put', '/me/photo')).toEqual([{ imageId: 'mold' }]);
  });
});

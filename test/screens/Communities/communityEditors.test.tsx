import { screen } from '@testing-library/react-native';
import { buildManagedCommunity, buildPage } from '../../builders/common';
import { buildSubCommunity } from '../../builders/members';
import { listRequestBodies, server } from '../../support/fakeServer';
import { pressControl, renderScreen, setSwitch, typeText } from '../../support/renderApp';

describe('community settings', () => {
  const renderSettings = () => renderScreen('CommunitySettings', { communityId: 'elm' });

  beforeEach(() => {
    server.onGet('/communities').reply(200, buildPage([buildManagedCommunity()]));
    server.onPatch('/communities/elm').reply(200, buildManagedCommunity());
  });

  it.each([
    ['Approve new members', { requiresApproval: true }],
    ['Members can upload files', { membersCanUpload: true }],
    ['Allow calendar subscriptions', { calendarFeedEnabled: true }],
    ['Include the text in e-mails', { emailIncludesText: true }],
  ])('sends only the change to "%s"', async (label, expectedBody) => {
    await renderSettings();

    await setSwitch(label, true);
    await pressControl('Save');

    expect(listRequestBodies('patch', '/communities/elm')).toEqual([
      { ...expectedBody, expectedVersion: 1 },
    ]);
  });

  it('keeps the invite code out of the draft', async () => {
    const { store } = await renderSettings();

    await typeText('Name', 'Elm Union');

    const draftsJson = JSON.stringify(store.getState().drafts);
    expect(draftsJson).toContain('Elm Union');
    expect(draftsJson).not.toContain('K7MQ4XPD');
  });

  it('shares the records as a JSON file', async () => {
    server.onGet('/communities/elm/export').reply(200, new ArrayBuffer(2));
    const { adapters } = await renderSettings();

    await pressControl('Download the records (JSON)');

    expect(adapters.fileSharing.shareBytes).toHaveBeenCalledWith(
      { name: 'Elm St Tenants.json', mimeType: 'application/json' },
      expect.any(Uint8Array),
    );
  });
});

describe('a new sub-community', () => {
  beforeEach(async () => {
    const communities = [
      buildManagedCommunity(),
      buildSubCommunity({ canAddSubCommunity: true }),
      buildSubCommunity({ id: 'floor-2', parentId: 'building-a', name: 'Floor 2' }),
    ];
    server.onGet('/communities').reply(200, buildPage(communities));
    server.onPost('/communities/building-a/sub-communities').reply(201, buildSubCommunity());
    await renderScreen('SubCommunities', { communityId: 'elm' });
    await pressControl('New sub-community');
    await typeText('Name', 'Floor 3');
    await pressControl('Part of: Elm St Tenants');
  });

  it('cannot have a parent that is two levels below the root', () => {
    expect(screen.getByRole('radio', { name: 'Building A' })).toBeOnTheScreen();
    expect(screen.queryByRole('radio', { name: 'Floor 2' })).not.toBeOnTheScreen();
  });

  it('is created in the chosen parent and leads to adding members', async () => {
    await pressControl('Building A', 'radio');
    await setSwitch('Open to join', true);

    await pressControl('Create');

    expect(listRequestBodies('post', '/communities/building-a/sub-communities')).toEqual([
      { id: expect.any(String), name: 'Floor 3', description: '', isOpen: true },
    ]);
    expect(screen.getByRole('heading', { name: /^Add members/ })).toBeOnTheScreen();
  });

  it('keeps the chosen parent in its draft', async () => {
    await pressControl('Building A', 'radio');
    await pressControl('Close');

    await pressControl('New sub-community');

    expect(screen.getByRole('button', { name: 'Part of: Building A' })).toBeOnTheScreen();
  });
});

it('does not offer a member to create a sub-community', async () => {
  await renderScreen('SubCommunities', { communityId: 'elm' });

  expect(screen.getByText('No sub-communities yet')).toBeOnTheScreen();
  expect(screen.queryByText('New sub-community')).not.toBeOnTheScreen();
});

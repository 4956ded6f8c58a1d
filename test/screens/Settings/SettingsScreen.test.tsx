import { screen } from '@testing-library/react-native';
import type { UserSummary } from '../../../src/api/schema';
import type { StoredState } from '../../../src/reducers/clientState';
import { buildPage, DANA } from '../../builders/common';
import { buildQueuedPost } from '../../builders/discussions';
import { buildMember } from '../../builders/members';
import { listRequestBodies, server } from '../../support/fakeServer';
import { pressSheetButton } from '../../support/openSheet';
import { pressControl, renderScreen } from '../../support/renderApp';

const REFUSED_POST = buildQueuedPost({ failureCode: 'muted' });

const renderSettings = (storedState?: Partial<StoredState>) =>
  renderScreen('Tabs', { screen: 'Settings' }, storedState);

async function pressAndConfirm(name: string) {
  await pressControl(name);
  await pressSheetButton(name);
}

it('switches to a right-to-left layout for Arabic', async () => {
  const { adapters } = await renderSettings();

  await pressControl(/Language/);
  await pressControl('العربية', 'radio');

  expect(adapters.layoutDirection.applyDirection).toHaveBeenCalledWith(true);
});

it("shares the user's data as a JSON file", async () => {
  server.onGet('/me/export').reply(200, new ArrayBuffer(2));
  const { adapters } = await renderSettings();

  await pressControl('Download my data');

  expect(adapters.fileSharing.shareBytes).toHaveBeenCalledWith(
    { name: 'Convoca María Ortiz.json', mimeType: 'application/json' },
    expect.any(Uint8Array),
  );
});

it('lists an unsent post with the reason for its refusal', async () => {
  await renderSettings({ outbox: [REFUSED_POST] });

  await pressControl(/Unsent items/);

  expect(screen.getByText('I called the landlord.')).toBeOnTheScreen();
  expect(screen.getByText("Not sent: You are muted and can't post for now.")).toBeOnTheScreen();
});

describe('signing out', () => {
  it('revokes the session after a confirmation', async () => {
    server.onPost('/auth/sign-out').reply(204, '');
    await renderSettings();

    await pressAndConfirm('Sign out');

    expect(listRequestBodies('post', '/auth/sign-out')).toHaveLength(1);
    expect(screen.getByLabelText('E-mail address')).toHaveDisplayValue('');
  });

  it('warns about unsent items and drafts first', async () => {
    await renderSettings({ outbox: [REFUSED_POST], drafts: { 'community:new': { name: 'Oak' } } });

    await pressControl('Sign out');

    expect(screen.getByText(/You have 2 unsent items or drafts/)).toBeOnTheScreen();
    expect(listRequestBodies('post', '/auth/sign-out')).toEqual([]);
  });
});

describe('data deletion', () => {
  const DELETION_URL = '/me/deletion-request';

  async function renderDeletion(defaultSuccessor: UserSummary | null = DANA) {
    const succession = { communityId: 'elm', communityName: 'Elm St Tenants', defaultSuccessor };
    server.onGet('/me/deletion-preview').reply(200, { successions: [succession] });
    server.onPost(DELETION_URL).reply(204, '');
    await renderSettings();
    await pressControl('Request data deletion');
  }

  const confirmDeletion = () => pressAndConfirm('Delete my account');

  it('signs the user out after a confirmation', async () => {
    await renderDeletion();

    await confirmDeletion();

    expect(screen.getByLabelText('E-mail address')).toHaveDisplayValue('');
  });

  it('sends the default successor that it has shown', async () => {
    await renderDeletion();

    await confirmDeletion();

    expect(listRequestBodies('post', DELETION_URL)).toEqual([{ successorIds: { elm: 'dana' } }]);
  });

  async function chooseOmarAsSuccessor() {
    server.onGet('/communities/elm/members').reply(200, buildPage([buildMember()]));
    await renderDeletion();
    await pressControl('New organizer of Elm St Tenants: Dana Reyes');
    await pressControl(/Omar Haddad/, 'radio');
  }

  it('sends the successor that the last organizer chose', async () => {
    await chooseOmarAsSuccessor();

    await confirmDeletion();

    expect(listRequestBodies('post', DELETION_URL)).toEqual([{ successorIds: { elm: 'omar' } }]);
  });

  it('returns to the default successor when the chosen one has left', async () => {
    await chooseOmarAsSuccessor();
    server.onPost(DELETION_URL).reply(422, { code: 'invalid_input' });

    await confirmDeletion();

    expect(screen.getByText(/^The next organizer has left/)).toBeOnTheScreen();
    expect(screen.getByText('Dana Reyes')).toBeOnTheScreen();
  });

  it('signs the user out when only the response was lost', async () => {
    await renderDeletion();
    server.onPost(DELETION_URL).networkError();
    server.onGet('/me/deletion-preview').reply(401, { code: 'account_deleted' });

    await confirmDeletion();

    expect(await screen.findByLabelText('E-mail address')).toHaveDisplayValue('');
  });

  it('offers successors beyond the first page', async () => {
    const firstPage = buildPage([buildMember()], 'next');
    const secondPage = buildPage([buildMember({ userId: 'zoe', displayName: 'Zoë Lambert' })]);
    server
      .onGet('/communities/elm/members')
      .reply(({ params }) => [200, params.cursor ? secondPage : firstPage]);
    await renderDeletion();
    await pressControl('New organizer of Elm St Tenants: Dana Reyes');

    await pressControl('Load more');

    expect(screen.getByRole('radio', { name: /Zoë Lambert/ })).toBeOnTheScreen();
  });

  it('names in the confirmation a community that will be deleted too', async () => {
    await renderDeletion(null);

    await pressControl('Delete my account');

    expect(screen.getByText(/can't be undone/)).toHaveTextContent(/last member of Elm St Tenants/);
  });

  it('keeps the user signed in when the request fails', async () => {
    await renderDeletion();
    server.onPost(DELETION_URL).networkError();

    await confirmDeletion();

    expect(screen.getByText("You're offline")).toBeOnTheScreen();
    expect(screen.getByText('What goes')).toBeOnTheScreen();
  });
});

import { screen } from '@testing-library/react-native';
import type { PollDetail } from '../../../../src/api/schema';
import { buildPoll, buildPollOptions } from '../../../builders/polls';
import { listRequestBodies, server } from '../../../support/fakeServer';
import { pickDateTime, pressControl, setSwitch, typeText } from '../../../support/renderApp';
import { emitPollChange, renderPoll } from '../renderPoll';

const UPCOMING = { status: 'draft', canVote: false, opensAt: '2027-01-10T15:00:00Z' } as const;

async function openEditor() {
  await pressControl('Menu');
  await pressControl('Edit');
}

async function renderEditor(overrides: Partial<PollDetail> = {}) {
  const poll = buildPoll({ canManage: true, ...overrides });
  server.onPut('/polls/repairs').reply(200, poll);
  const app = await renderPoll(poll);
  await openEditor();
  return app;
}

async function savePoll() {
  await pressControl('Save');
  return listRequestBodies('put', '/polls/repairs').at(-1);
}

describe('before the first ballot', () => {
  it('saves an edited option with the other terms unchanged', async () => {
    await renderEditor({ anonymous: true, quorumPercent: 40 });

    await typeText('Option 2', 'Door');
    await pressControl('Next');

    expect(await savePoll()).toMatchObject({
      options: [{ label: 'Roof' }, { label: 'Door' }, { label: 'Lift' }],
      anonymous: true,
      liveResults: false,
      quorumPercent: 40,
      closesAt: '2027-01-15T23:00:00Z',
    });
  });

  it.each([
    ['Remove Option 1', 2],
    ['Add an option', 30],
  ])('omits "%s" at %d options', async (name, optionCount) => {
    const labels = Array.from({ length: optionCount }, (_, index) => `Flat ${index + 1}`);

    await renderEditor({ options: buildPollOptions(...labels) });

    expect(screen.getByLabelText(`Option ${optionCount}`)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name })).not.toBeOnTheScreen();
  });

  it('keeps the opening time of an upcoming poll', async () => {
    await renderEditor(UPCOMING);

    await pressControl('Next');

    expect(await savePoll()).toMatchObject({ opensAt: '2027-01-10T15:00:00Z' });
  });

  it('opens an upcoming poll at once when Open later is switched off', async () => {
    await renderEditor(UPCOMING);
    await pressControl('Next');

    await setSwitch('Open later', false);

    expect(await savePoll()).toMatchObject({ opensAt: null });
  });

  it('ignores the opening time of a draft once the poll has opened', async () => {
    const { adapters } = await renderEditor(UPCOMING);
    await typeText('Option 2', 'Door');
    await pressControl('Close');
    await emitPollChange(adapters, buildPoll({ canManage: true }));

    await openEditor();
    await pressControl('Next');

    expect(screen.queryByText('Opens')).not.toBeOnTheScreen();
    expect(await savePoll()).toMatchObject({ opensAt: null });
  });

  it('explains the refusal when a ballot arrived during the edit', async () => {
    await renderEditor();
    server.onPut('/polls/repairs').reply(409, { code: 'poll_locked' });
    await pressControl('Next');

    await savePoll();

    expect(screen.getByText(/^Voting has started/)).toBeOnTheScreen();
  });
});

describe('after the first ballot', () => {
  it('explains the lock and hides the locked fields', async () => {
    await renderEditor({ ballotCount: 1 });

    expect(screen.getByText(/^Voting has started/)).toBeOnTheScreen();
    expect(screen.queryByLabelText('Question')).not.toBeOnTheScreen();
  });

  it('saves the closing time with the terms unchanged', async () => {
    await renderEditor({ ballotCount: 1 });

    await pickDateTime(/^Closes:/, '2027-01-20T18:00');

    expect(await savePoll()).toEqual({
      kind: 'single_choice',
      config: { kind: 'single_choice' },
      question: 'What should we repair first?',
      description: '',
      expectedVersion: 1,
      options: [{ label: 'Roof' }, { label: 'Boiler' }, { label: 'Lift' }],
      anonymous: false,
      liveResults: false,
      electorate: 'members',
      quorumPercent: null,
      quorumCount: null,
      paperBallots: false,
      translations: { en: null, es: null, ar: null, fr: null, ru: null },
      closesAt: '2027-01-20T23:00:00.000Z',
    });
  });

  it('offers an addendum', async () => {
    await renderEditor({ ballotCount: 1 });

    await pressControl('Add an addendum');

    expect(screen.getByText(/^It appears below the description/)).toBeOnTheScreen();
  });

  it('shows a description that was being typed when the ballot arrived', async () => {
    const { adapters } = await renderEditor();
    await typeText('Description (optional)', 'Quotes are in Files.');

    await emitPollChange(adapters, buildPoll({ canManage: true, ballotCount: 1 }));

    expect(screen.getByText('Quotes are in Files.')).toBeOnTheScreen();
  });

  it('rejects an earlier closing time', async () => {
    await renderEditor({ ballotCount: 1 });

    await pickDateTime(/^Closes:/, '2027-01-10T18:00');

    expect(await savePoll()).toBeUndefined();
    expect(
      screen.getByText("That closing time isn't possible. Choose a later one."),
    ).toBeOnTheScreen();
  });

  it('saves a draft whose locked fields are invalid', async () => {
    const { adapters } = await renderEditor();
    await typeText('Question', '');
    await typeText('Description (optional)', 'Quotes are in Files.');
    await pressControl('Close');
    await emitPollChange(adapters, buildPoll({ canManage: true, ballotCount: 1 }));

    await openEditor();

    expect(await savePoll()).toMatchObject({
      question: 'What should we repair first?',
      description: '',
    });
  });
});

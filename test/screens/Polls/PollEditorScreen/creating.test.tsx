import { screen } from '@testing-library/react-native';
import { getCalendars } from 'expo-localization';
import { listRequestBodies, server } from '../../../support/fakeServer';
import {
  pickDateTime,
  pressControl,
  setSwitch,
  startApp,
  typeText,
} from '../../../support/renderApp';
import { getSubmitButton } from '../renderPoll';
import { publishPoll, startPoll, typeOptions } from './editorActions';

const EDITOR_ROUTE = { name: 'PollEditor', params: { communityId: 'elm' } } as const;

async function publishWithDefaultRules() {
  await pressControl('Next');
  return publishPoll();
}

it("sends the device's time zone", async () => {
  jest
    .mocked(getCalendars)
    .mockReturnValue([{ ...getCalendars()[0], timeZone: 'America/New_York' }]);
  await startPoll('Yes / no');

  expect(await publishWithDefaultRules()).toMatchObject({ timeZone: 'America/New_York' });
});

describe('kinds', () => {
  it.each([
    ['Yes / no', { kind: 'yes_no', threshold: 'majority' }],
    ['Yes / no / abstain', { kind: 'yes_no_abstain', threshold: 'majority' }],
    ['Agree / disagree', { kind: 'likert' }],
    ['Open text', { kind: 'open_text' }],
    ['Estimate', { kind: 'numeric_estimate', unit: '' }],
  ])('publishes "%s" without options', async (kindName, config) => {
    await startPoll(kindName);

    expect(await publishWithDefaultRules()).toMatchObject({
      kind: config.kind,
      config,
      options: [],
    });
  });

  it.each([
    ['Single choice', { kind: 'single_choice' }],
    ['Ranked', { kind: 'ranked' }],
    ['Multiple choice', { kind: 'multiple_choice', max: 2 }],
    ['Approval', { kind: 'approval' }],
    ['Scoring', { kind: 'scoring' }],
    ['Budget', { kind: 'budget', total: 100 }],
    ['Feedback', { kind: 'feature_feedback' }],
  ])('publishes "%s" with its options', async (kindName, config) => {
    await startPoll(kindName);

    await typeOptions('Roof', 'Lift');

    expect(await publishWithDefaultRules()).toMatchObject({
      kind: config.kind,
      config,
      options: [{ label: 'Roof' }, { label: 'Lift' }],
    });
  });
});

describe('question step', () => {
  it('omits a removed option', async () => {
    await startPoll('Ranked');
    await typeOptions('Roof', 'Boiler', 'Lift');

    await pressControl('Remove Option 2');

    expect((await publishWithDefaultRules()).options).toMatchObject([
      { label: 'Roof', description: '' },
      { label: 'Lift', description: '' },
    ]);
  });

  it('does not advance while an option is empty', async () => {
    await startPoll('Ranked');
    await typeOptions('Roof');

    await pressControl('Next');

    expect(screen.getByRole('alert')).toHaveTextContent('Please fill this in');
    expect(screen.getByText('Step 2 of 3')).toBeOnTheScreen();
  });

  it('clears an error as soon as its cause is corrected', async () => {
    await startPoll('Ranked');
    await typeOptions('Roof', 'roof');
    await pressControl('Next');

    await typeText('Option 1', 'Lift');

    expect(screen.queryByText('This option is already listed')).not.toBeOnTheScreen();
  });

  it('keeps the options when the kind changes', async () => {
    await startPoll('Ranked');
    await typeOptions('Roof', 'Lift');

    await pressControl('Back');
    await pressControl('Approval', 'radio');

    expect(screen.getByLabelText('Option 2')).toHaveDisplayValue('Lift');
  });
});

describe('date slots', () => {
  it('keeps the duration of a slot whose start moves', async () => {
    await startPoll('Date poll');

    await pickDateTime(/^Option 1:/, '2027-02-01T10:00');

    expect((await publishWithDefaultRules()).options[0]).toEqual({
      label: '',
      startsAt: '2027-02-01T15:00:00.000Z',
      endsAt: '2027-02-01T16:30:00.000Z',
    });
  });

  it('ends a slot on the next day when its end time precedes its start', async () => {
    await startPoll('Date poll');
    await pickDateTime(/^Option 1:/, '2027-02-01T22:00');

    await pickDateTime('Until: 11:30 PM', '2027-02-01T01:00');

    expect((await publishWithDefaultRules()).options[0].endsAt).toBe('2027-02-02T06:00:00.000Z');
  });

  it('sends the remaining all-day slots as calendar dates', async () => {
    await startPoll('Date poll');
    await setSwitch('All day', true);

    await pickDateTime(/^Option 2:/, '2027-03-10T00:00');
    await pressControl('Add an option');
    await pressControl('Remove Option 1');

    expect((await publishWithDefaultRules()).options).toEqual([
      { label: '', date: '2027-03-10' },
      { label: '', date: '2027-03-11' },
    ]);
  });

  it('warns about a slot in the past', async () => {
    await startPoll('Date poll');

    await pickDateTime(/^Option 2:/, '2027-01-07T19:00');

    expect(screen.getByText('This is in the past.')).toBeOnTheScreen();
  });

  it('marks a duplicate slot', async () => {
    await startPoll('Date poll');
    await pickDateTime(/^Option 2:/, '2027-01-15T19:00');

    await pressControl('Next');

    expect(screen.getByRole('alert')).toHaveTextContent('This option is already listed');
  });
});

describe('rules step', () => {
  beforeEach(async () => {
    await startPoll('Yes / no');
    await pressControl('Next');
  });

  it('defaults to a named poll with live results that opens at once', async () => {
    expect(await publishPoll()).toMatchObject({
      question: 'What next?',
      anonymous: false,
      liveResults: true,
      quorumPercent: null,
      opensAt: null,
      closesAt: '2027-01-11T16:00:00.000Z',
    });
  });

  it('turns live results off for an anonymous poll', async () => {
    await setSwitch('Anonymous vote', true);

    expect(await publishPoll()).toMatchObject({ anonymous: true, liveResults: false });
  });

  it('warns about live results in an anonymous poll', async () => {
    await setSwitch('Anonymous vote', true);
    await setSwitch('Show results while open', true);

    expect(screen.getByText(/someone watching could work out a vote/)).toBeOnTheScreen();
  });

  it('sends the threshold and the quorum', async () => {
    await pressControl('More options');
    await pressControl(/^Yes votes needed to pass/);
    await pressControl('At least two thirds', 'radio');
    await typeText('Quorum (optional)', '٥٠');

    expect(await publishPoll()).toMatchObject({
      config: { threshold: 'two_thirds' },
      quorumPercent: 50,
    });
  });

  it('sends a scheduled opening', async () => {
    await pressControl('More options');
    await setSwitch('Open later', true);
    await pickDateTime(/^Opens:/, '2027-01-10T09:00');

    expect(await publishPoll()).toMatchObject({ opensAt: '2027-01-10T14:00:00.000Z' });
  });

  it('sends nothing when the poll would close before it opens', async () => {
    await pressControl('More options');
    await setSwitch('Open later', true);
    await pickDateTime(/^Opens:/, '2027-02-01T09:00');

    expect(await publishPoll()).toBeUndefined();
    expect(
      screen.getByText('The poll must close in the future, after it opens.'),
    ).toBeOnTheScreen();
  });

  it('publishes to the selected sub-community', async () => {
    server.onPost('/communities/north/polls').reply(201, {});
    await pressControl(/^Who is it for/);
    await pressControl('North Block', 'radio');

    await publishPoll();

    expect(listRequestBodies('post', '/communities/north/polls')).toHaveLength(1);
  });

  it('opens the published poll', async () => {
    await publishPoll();

    expect(await screen.findByText('What should we repair first?')).toBeOnTheScreen();
    expect(getSubmitButton()).toBeOnTheScreen();
  });

  it('repeats the same request, id included, after a failure', async () => {
    server.onPost('/communities/elm/polls').timeout();

    const firstBody = await publishPoll();
    await publishPoll();

    expect(listRequestBodies('post', '/communities/elm/polls')).toEqual([firstBody, firstBody]);
  });
});

describe('draft', () => {
  it('restores every step after a restart', async () => {
    const { adapters } = await startPoll('Ranked');
    await typeOptions('Roof', 'Boiler', 'Lift');
    await pressControl('Remove Option 1');
    await pressControl('Next');
    await setSwitch('Anonymous vote', true);

    screen.unmount();
    await startApp(adapters, [EDITOR_ROUTE]);

    expect(await publishWithDefaultRules()).toMatchObject({
      kind: 'ranked',
      question: 'What next?',
      options: [{ label: 'Boiler' }, { label: 'Lift' }],
      anonymous: true,
      liveResults: false,
    });
  });

  it('is deleted once the poll is published', async () => {
    const { adapters } = await startPoll('Yes / no');
    await publishWithDefaultRules();

    screen.unmount();
    await startApp(adapters, [EDITOR_ROUTE]);
    await pressControl('Next');

    expect(screen.getByLabelText('Question')).toHaveDisplayValue('');
  });
});

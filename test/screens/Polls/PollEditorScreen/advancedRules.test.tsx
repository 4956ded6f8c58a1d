import { screen } from '@testing-library/react-native';
import { server } from '../../../support/fakeServer';
import { pressControl, setSwitch, typeText } from '../../../support/renderApp';
import { publishPoll, startPoll } from './editorActions';

async function openRules(sizes = { members: 150, roster: 180, households: 120 }) {
  server.onGet('/communities/elm/electorates').reply(200, sizes);
  await startPoll('Yes / no');
  await pressControl('Next');
}

it('collapses the advanced rules', async () => {
  await openRules();

  expect(screen.queryByText(/Quorum|Paper ballots|Who votes/)).not.toBeOnTheScreen();
});

it('offers no electorate without a roster', async () => {
  await openRules({ members: 9, roster: 0, households: 0 });

  await pressControl('More options');

  expect(screen.queryByText('Who votes')).not.toBeOnTheScreen();
});

describe('with one vote per household', () => {
  beforeEach(async () => {
    await openRules();
    await pressControl('More options');
    await pressControl(/^Who votes/);
    await pressControl(/^One vote per household/, 'radio');
  });

  it('shows what a percentage comes to', async () => {
    await typeText('Quorum (optional)', '34');

    expect(screen.getByText('At least 41 of 120 must vote.')).toBeOnTheScreen();
  });

  it('sends only the quorum in the chosen unit', async () => {
    await typeText('Quorum (optional)', '34');
    await pressControl('Number of votes', 'radio');
    await typeText('Quorum (optional)', '٤٠');

    expect(await publishPoll()).toMatchObject({
      electorate: 'households',
      quorumCount: 40,
      quorumPercent: null,
    });
  });

  it('expands again to show an error', async () => {
    await typeText('Quorum (optional)', '101');
    await pressControl('More options');

    await publishPoll();

    expect(screen.getByText('Enter a whole number from 1 to 100')).toBeOnTheScreen();
  });

  it('sends a threshold of all eligible voters', async () => {
    await pressControl(/^Counted out of/);
    await pressControl('All eligible voters', 'radio');

    expect((await publishPoll()).config.thresholdBase).toBe('eligible_voters');
  });

  it('makes a poll with paper ballots anonymous, without live results', async () => {
    await setSwitch('Paper ballots', true);

    expect(await publishPoll()).toMatchObject({
      paperBallots: true,
      anonymous: true,
      liveResults: false,
    });
  });
});

import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';
import { buildPollOfKind, buildPollOptions } from '../../../builders/polls';
import { dumpStorage } from '../../../support/device';
import { advanceTime, pressControl, typeText } from '../../../support/renderApp';
import { emitPollChange, renderPoll, restartOnPoll, submitBallot } from '../renderPoll';

describe('a poll that is edited mid-ballot', () => {
  it('blocks submit with a notice when an anonymous poll becomes named', async () => {
    const { adapters } = await renderPoll(buildPollOfKind('open_text', { anonymous: true }));
    await typeText('Your answer', 'Withhold the rent');

    await emitPollChange(adapters, buildPollOfKind('open_text', { revision: 2 }));

    expect(screen.getByText(/^The organizer changed this poll/)).toBeOnTheScreen();
    expect(screen.queryByText('Submit vote')).not.toBeOnTheScreen();
  });

  it('keeps typed text', async () => {
    const { adapters } = await renderPoll(buildPollOfKind('open_text'));
    await typeText('Your answer', 'The stairs');

    await emitPollChange(adapters, buildPollOfKind('open_text', { revision: 2 }));
    await pressControl('Continue');

    expect(screen.getByDisplayValue('The stairs')).toBeOnTheScreen();
  });

  it('drops the option ids of the earlier revision', async () => {
    const { adapters } = await renderPoll(buildPollOfKind('approval'));
    await pressControl('Roof', 'checkbox');
    const options = buildPollOptions('Door', 'Stairs');

    await emitPollChange(adapters, buildPollOfKind('approval', { revision: 2, options }));
    await pressControl('Continue');
    await pressControl('Door', 'checkbox');

    expect(await submitBallot()).toEqual({ kind: 'approval', optionIds: ['door'] });
  });
});

describe('leaving a typed answer', () => {
  async function typeAndGoBack({ anonymous }: { anonymous: boolean }) {
    await renderPoll(buildPollOfKind('open_text', { anonymous }));
    await typeText('Your answer', 'The stairs');
    await pressControl('Back');
  }

  it('keeps an anonymous one when the confirmation is declined', async () => {
    await typeAndGoBack({ anonymous: true });

    await pressControl('Not now');

    expect(screen.getByDisplayValue('The stairs')).toBeOnTheScreen();
  });

  it('discards an anonymous one after confirmation', async () => {
    await typeAndGoBack({ anonymous: true });

    await pressControl('Leave anyway');

    expect(screen.queryByDisplayValue('The stairs')).not.toBeOnTheScreen();
  });

  it('does not ask about a named one, which is kept as a draft', async () => {
    await typeAndGoBack({ anonymous: false });

    expect(screen.queryByText('Leave without submitting?')).not.toBeOnTheScreen();
  });
});

describe('storage', () => {
  it('restores a named draft after a restart', async () => {
    const { adapters } = await renderPoll(buildPollOfKind('open_text'));
    await typeText('Your answer', 'The stairs');

    await restartOnPoll(adapters);

    expect(screen.getByDisplayValue('The stairs')).toBeOnTheScreen();
  });

  it('restores the draft of a changed vote after a restart', async () => {
    const poll = buildPollOfKind('open_text', { hasVoted: true });
    const { adapters } = await renderPoll(poll, { kind: 'open_text', text: 'The door' });
    await pressControl('Change my vote');
    await typeText('Your answer', 'The stairs');

    await restartOnPoll(adapters);
    await pressControl('Change my vote');
    await pressControl('Continue that change');

    expect(screen.getByDisplayValue('The stairs')).toBeOnTheScreen();
  });

  it('deletes a named draft once it is submitted', async () => {
    await renderPoll(buildPollOfKind('open_text'));
    await typeText('Your answer', 'The stairs');

    await submitBallot();

    expect(await dumpStorage()).not.toContain('The stairs');
  });

  it.each([{ anonymous: true, revision: 2 }, { status: 'cancelled', canVote: false } as const])(
    'deletes a named draft when the poll changes to %j',
    async (changes) => {
      const { adapters } = await renderPoll(buildPollOfKind('open_text'));
      await typeText('Your answer', 'Withhold the rent');

      await emitPollChange(adapters, buildPollOfKind('open_text', changes));

      expect(await dumpStorage()).not.toContain('Withhold the rent');
    },
  );

  it('never writes an anonymous answer or its drafts', async () => {
    jest.mocked(AsyncStorage.multiSet).mockClear();
    await renderPoll(buildPollOfKind('open_text', { anonymous: true }));

    await typeText('Your answer', 'Strike in March');
    await submitBallot();
    await pressControl('Change my vote');
    await typeText('Your answer', 'Strike in April');
    await advanceTime(60_000);

    // The AsyncStorage mock implements setItem with multiSet.
    const writtenJson = JSON.stringify(jest.mocked(AsyncStorage.multiSet).mock.calls);
    expect(writtenJson).toContain('What should we repair first?');
    expect(writtenJson).not.toContain('Strike in');
  });
});

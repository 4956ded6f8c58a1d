import { act, screen } from '@testing-library/react-native';
import { languageChosen } from '../../../src/reducers/preferences';
import { buildAnnouncement } from '../../builders/announcements';
import { buildPage } from '../../builders/common';
import { buildPoll } from '../../builders/polls';
import { server } from '../../support/fakeServer';
import { advanceTime, pressControl, renderScreen } from '../../support/renderApp';
import { renderPoll, submitBallot } from '../Polls/renderPoll';
import {
  ANNOUNCEMENT_URL,
  ORIGINAL,
  POLL_TRANSLATION,
  renderAnnouncement,
  serveBilingualCommunity,
  SPANISH,
} from './renderTexts';

beforeEach(serveBilingualCommunity);

it('follows a change of the language on this phone', async () => {
  const { store } = await renderAnnouncement('Announcement');
  server
    .onGet(ANNOUNCEMENT_URL)
    .reply(({ headers }) => [
      200,
      buildAnnouncement(headers?.['Accept-Language'] === 'es' ? SPANISH : ORIGINAL),
    ]);

  await act(async () => store.dispatch(languageChosen('es')));
  await advanceTime(500);

  expect(screen.getByText('Llenen botellas.')).toBeOnTheScreen();
});

it('shows the original on request', async () => {
  await renderAnnouncement('Announcement', {
    ...SPANISH,
    translationLanguage: 'es',
    original: ORIGINAL,
  });

  await pressControl('Show original');

  expect(screen.getByText('Fill some bottles.')).toBeOnTheScreen();
});

it('keeps the chosen option when a ballot switches to the original', async () => {
  const { question, description, options } = buildPoll();
  await renderPoll(
    buildPoll({
      options: options.map((option, index) => ({
        ...option,
        ...POLL_TRANSLATION.options[index],
      })),
      translationLanguage: 'es',
      original: { question, description, options },
    }),
  );
  await pressControl(/Caldera/, 'radio');

  await pressControl('Show original');

  expect(screen.getByRole('radio', { name: /Boiler/ })).toBeChecked();
  expect(await submitBallot()).toMatchObject({ optionId: 'boiler' });
});

it('shows a confirmed version in each of its languages', async () => {
  const version = {
    ...ORIGINAL,
    version: 1,
    textFormat: 'plain',
    translations: { es: SPANISH },
    attachmentNames: [],
    images: [],
    publishedAt: '2027-01-08T13:00:00Z',
  };
  server.onGet(`${ANNOUNCEMENT_URL}/versions`).reply(200, buildPage([version]));
  await renderScreen('AnnouncementVersions', { announcementId: 'water' });

  await pressControl('Español', 'radio');

  expect(screen.getByText('Llenen botellas.')).toBeOnTheScreen();
});

it.each([
  ['open', 1],
  ['closed', 0],
] as const)(
  'shows the organizer of a poll that is %s %i outdated notices',
  async (status, count) => {
    const translations = { es: { ...POLL_TRANSLATION, isOutdated: true } };

    await renderPoll(buildPoll({ status, canManage: true, canVote: false, translations }));

    expect(screen.queryAllByText(/^Out of date/)).toHaveLength(count);
  },
);

import { act, screen } from '@testing-library/react-native';
import type { AnnouncementDetail } from '../../src/api/schema';
import { languageChosen } from '../../src/reducers/preferences';
import { buildAnnouncement } from '../builders/announcements';
import { buildManagedCommunity, buildPage } from '../builders/common';
import { buildEvent } from '../builders/events';
import { buildPoll } from '../builders/polls';
import { listRequestBodies, server } from '../support/fakeServer';
import { pressSheetButton } from '../support/openSheet';
import { advanceTime, pressControl, renderScreen, typeText } from '../support/renderApp';
import { renderPoll, submitBallot } from './Polls/renderPoll';

const CREATE_URL = '/communities/elm/announcements';
const ANNOUNCEMENT_URL = '/announcements/water';
const ORIGINAL = { title: 'Water off Tuesday', body: 'Fill some bottles.' };
const SPANISH = { title: 'Corte de agua', body: 'Llenen botellas.' };
const FRENCH = { title: 'Coupure d’eau', body: 'Remplissez des bouteilles.' };
const translations = { es: { ...SPANISH, isOutdated: false } };
const POLL_TRANSLATION = {
  question: '¿Qué va primero?',
  description: '',
  options: ['Techo', 'Caldera', 'Ascensor'].map((label) => ({ label, description: '' })),
  isOutdated: false,
};

beforeEach(() => {
  server.onGet('/communities').reply(200, buildPage([buildManagedCommunity()]));
  server.onGet('/communities/elm/languages').reply(200, [
    { language: 'en', memberCount: 20 },
    { language: 'ru', memberCount: 5 },
  ]);
  server.onPost(CREATE_URL).reply(201, buildAnnouncement());
});

function renderAnnouncement(
  name: 'Announcement' | 'AnnouncementEditor',
  overrides: Partial<AnnouncementDetail> = {},
) {
  server.onGet(ANNOUNCEMENT_URL).reply(200, buildAnnouncement(overrides));
  server.onPut(ANNOUNCEMENT_URL).reply(200, buildAnnouncement(overrides));
  return renderScreen(name, { announcementId: 'water' });
}

function saveAsOtherOrganizer(changes: Partial<AnnouncementDetail>) {
  const saved = buildAnnouncement({ version: 2, ...changes });
  server.onGet(ANNOUNCEMENT_URL).reply(200, saved);
  server
    .onPut(ANNOUNCEMENT_URL)
    .reply(({ data }) =>
      JSON.parse(data).expectedVersion === 2 ? [200, saved] : [409, { code: 'version_conflict' }],
    );
}

async function addLanguage(name: RegExp) {
  await pressControl(/Translation$/);
  await pressControl(name, 'radio');
}

async function writeSpanishTranslation() {
  await addLanguage(/Español/);
  await typeText('Title in Spanish', SPANISH.title);
  await typeText('Message in Spanish', SPANISH.body);
}

async function saveEdit(url = ANNOUNCEMENT_URL) {
  await pressControl('Save');
  return listRequestBodies('put', url).at(-1);
}

describe('formatting', () => {
  it('shows a heading and a link without their markup', async () => {
    await renderAnnouncement('Announcement', { body: '# Steps\n- Call [the city](tel:311)' });

    expect(screen.getByRole('heading', { name: 'Steps' })).toBeOnTheScreen();
    expect(screen.getByRole('link', { name: 'the city' })).toBeOnTheScreen();
  });

  it('shows a plain text as it was typed', async () => {
    await renderAnnouncement('Announcement', { body: '# 4B **now**', textFormat: 'plain' });

    expect(screen.getByText('# 4B **now**')).toBeOnTheScreen();
  });

  it('lays out an Arabic paragraph below an English one from right to left', async () => {
    await renderAnnouncement('Announcement', { body: 'Hello\nمرحبا', textFormat: 'plain' });

    expect(screen.getByText('مرحبا')).toHaveStyle({ writingDirection: 'rtl', textAlign: 'right' });
  });

  it('previews what the toolbar has formatted', async () => {
    await renderAnnouncement('AnnouncementEditor');
    await pressControl('Heading');

    await pressControl('Preview');

    expect(screen.getByRole('heading', { name: 'Fill some bottles.' })).toBeOnTheScreen();
  });

  it('keeps a plain text plain in an edit', async () => {
    await renderAnnouncement('AnnouncementEditor', { textFormat: 'plain' });
    await typeText('Message', '# 4B');

    expect(await saveEdit()).toMatchObject({ body: '# 4B', textFormat: 'plain' });
  });

  it('formats a plain text when its editor asks', async () => {
    await renderAnnouncement('AnnouncementEditor', { textFormat: 'plain' });
    await pressControl('Format this text');

    expect(await saveEdit()).toMatchObject({ textFormat: 'markdown' });
  });
});

describe('reading a translation', () => {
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
});

describe('writing a translation', () => {
  it('is not offered unasked where all members use one language', async () => {
    server.onGet('/communities/elm/languages').reply(200, [{ language: 'en', memberCount: 8 }]);

    await renderScreen('AnnouncementEditor', { communityId: 'elm' });

    expect(screen.queryByText(/translation/i)).toBeNull();
  });

  it('says how many members lack one', async () => {
    await renderScreen('AnnouncementEditor', { communityId: 'elm' });

    expect(screen.getByText(/^5 members use the app in Russian. They will/)).toBeOnTheScreen();
  });

  it('publishes it with the original', async () => {
    await renderScreen('AnnouncementEditor', { communityId: 'elm' });
    await typeText('Title', ORIGINAL.title);
    await typeText('Message', ORIGINAL.body);
    await writeSpanishTranslation();

    await pressControl('Publish in 2 languages');

    expect(listRequestBodies('post', CREATE_URL)).toMatchObject([
      { ...ORIGINAL, translations: { es: { ...SPANISH, matchesOriginal: true } } },
    ]);
  });

  it('opens the language that has an error', async () => {
    await renderAnnouncement('AnnouncementEditor');
    await addLanguage(/Español/);
    await typeText('Title in Spanish', SPANISH.title);
    await pressControl('Original', 'radio');

    await pressControl('Save');

    expect(screen.getByLabelText('Message in Spanish')).toBeOnTheScreen();
    expect(screen.getByText('Please fill this in')).toBeOnTheScreen();
  });

  it('marks it as outdated after an edit of the original', async () => {
    await renderAnnouncement('AnnouncementEditor', { translations });
    await typeText('Title', 'Water off Friday');

    expect((await saveEdit()).translations.es.matchesOriginal).toBe(false);
  });

  it('keeps it current once the organizer confirms it', async () => {
    await renderAnnouncement('AnnouncementEditor', { translations });
    await typeText('Title', 'Water off on Tuesday');
    await pressControl('Español', 'radio');
    await pressControl('It is still correct');

    expect((await saveEdit()).translations.es.matchesOriginal).toBe(true);
  });

  it('removes it after a confirmation', async () => {
    await renderAnnouncement('AnnouncementEditor', { translations });
    await pressControl('Español', 'radio');
    await pressControl('Remove translation');
    await pressSheetButton('Remove translation');

    expect((await saveEdit()).translations.es).toBeNull();
  });

  it('merges it with the language that another organizer has added', async () => {
    await renderAnnouncement('AnnouncementEditor');
    await writeSpanishTranslation();
    saveAsOtherOrganizer({ translations: { fr: { ...FRENCH, isOutdated: false } } });

    expect((await saveEdit()).translations).toMatchObject({ es: SPANISH, fr: FRENCH });
  });

  it('saves it as outdated if another organizer has changed the original', async () => {
    await renderAnnouncement('AnnouncementEditor');
    await writeSpanishTranslation();
    saveAsOtherOrganizer({ title: 'Water off Friday' });

    expect(await saveEdit()).toMatchObject({
      title: 'Water off Friday',
      translations: { es: { matchesOriginal: false } },
    });
  });

  it('edits the original of an event that the organizer reads in translation', async () => {
    const original = { title: 'General meeting', location: '', description: '' };
    server
      .onAny('/events/meeting')
      .reply(200, buildEvent({ title: 'Asamblea', translationLanguage: 'es', original }));

    await renderScreen('EventEditor', { eventId: 'meeting' });

    expect(await saveEdit('/events/meeting')).toMatchObject({ title: 'General meeting' });
  });

  it('keeps each label with its option when another option is removed', async () => {
    server
      .onAny('/polls/repairs')
      .reply(200, buildPoll({ translations: { es: POLL_TRANSLATION } }));
    await renderScreen('PollEditor', { pollId: 'repairs' });
    await pressControl(/^Remove.*1/);
    await pressControl('Next');

    expect((await saveEdit('/polls/repairs')).translations.es.options).toMatchObject([
      { label: 'Caldera' },
      { label: 'Ascensor' },
    ]);
  });
});

describe('a reworded poll option', () => {
  beforeEach(async () => {
    server
      .onAny('/polls/repairs')
      .reply(200, buildPoll({ translations: { es: POLL_TRANSLATION } }));
    await renderScreen('PollEditor', { pollId: 'repairs' });
  });

  it('keeps its translation, which becomes outdated', async () => {
    await typeText('Option 1', 'Roof and gutters');
    await pressControl('Next');

    expect((await saveEdit('/polls/repairs')).translations.es).toMatchObject({
      options: [{ label: 'Techo' }, { label: 'Caldera' }, { label: 'Ascensor' }],
      matchesOriginal: false,
    });
  });

  it('keeps its translation before its first save', async () => {
    await pressControl('Add an option');
    await typeText('Option 4', 'Dor');
    await pressControl(/^Español/, 'radio');
    await typeText('“Dor” in Spanish', 'Puerta');
    await pressControl('Original', 'radio');
    await typeText('Option 4', 'Door');
    await pressControl('Next');

    expect((await saveEdit('/polls/repairs')).translations.es.options[3].label).toBe('Puerta');
  });
});

describe('a poll with ballots', () => {
  beforeEach(async () => {
    server
      .onAny('/polls/repairs')
      .reply(200, buildPoll({ ballotCount: 3, translations: { es: POLL_TRANSLATION } }));
    await renderScreen('PollEditor', { pollId: 'repairs' });
  });

  it('locks its translations', async () => {
    await pressControl('Español', 'radio');

    expect(screen.getByLabelText('Question in Spanish')).toBeDisabled();
  });

  it('takes a new language', async () => {
    await addLanguage(/Français/);
    await typeText('Question in French', 'Par quoi commencer ?');

    expect((await saveEdit('/polls/repairs')).translations).toMatchObject({
      es: { question: '¿Qué va primero?', matchesOriginal: true },
      fr: { question: 'Par quoi commencer ?', matchesOriginal: true },
    });
  });
});

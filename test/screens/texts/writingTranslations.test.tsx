import { screen } from '@testing-library/react-native';
import type { AnnouncementDetail, PollDetail } from '../../../src/api/schema';
import { buildAnnouncement } from '../../builders/announcements';
import { buildEvent } from '../../builders/events';
import { buildPoll } from '../../builders/polls';
import { listRequestBodies, server } from '../../support/fakeServer';
import { pressSheetButton } from '../../support/openSheet';
import { pressControl, renderScreen, typeText } from '../../support/renderApp';
import {
  ANNOUNCEMENT_URL,
  ORIGINAL,
  POLL_TRANSLATION,
  renderAnnouncement,
  saveEdit,
  serveBilingualCommunity,
  SPANISH,
} from './renderTexts';

const CREATE_URL = '/communities/elm/announcements';
const FRENCH = { title: 'Coupure d’eau', body: 'Remplissez des bouteilles.' };
const translations = { es: { ...SPANISH, isOutdated: false } };

beforeEach(() => {
  serveBilingualCommunity();
  server.onPost(CREATE_URL).reply(201, buildAnnouncement());
});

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

describe('two organizers in one poll', () => {
  const EXPECTED_OPTIONS = [{ label: 'Techo' }, expect.anything(), expect.anything()];

  async function saveAfterOtherEdit(changes: Partial<PollDetail>) {
    server.onPut('/polls/repairs').replyOnce(409, { code: 'version_conflict' });
    server.onPut('/polls/repairs').reply(200, buildPoll());
    server.onGet('/polls/repairs').reply(200, buildPoll({ version: 2, ...changes }));
    await pressControl('Next');
    return saveEdit('/polls/repairs');
  }

  beforeEach(async () => {
    serveBilingualCommunity();
    server.onGet('/polls/repairs').reply(200, buildPoll());
    await renderScreen('PollEditor', { pollId: 'repairs' });
  });

  it('keeps the label of a language that was added during a rewording', async () => {
    await typeText('Option 1', 'Roof and gutters');

    const body = await saveAfterOtherEdit({ translations: { es: POLL_TRANSLATION } });

    expect(body.translations.es.options).toMatchObject(EXPECTED_OPTIONS);
  });

  it('keeps the label of an option that was reworded during its translation', async () => {
    await addLanguage(/Español/);
    await typeText('Question in Spanish', '¿Qué va primero?');
    await typeText('“Roof” in Spanish', 'Techo');
    const [, ...otherOptions] = buildPoll().options;

    const body = await saveAfterOtherEdit({
      options: [{ id: 'new', label: 'Roof and gutters', translationKey: 'Roof' }, ...otherOptions],
    });

    expect(body.translations.es.options).toMatchObject(EXPECTED_OPTIONS);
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

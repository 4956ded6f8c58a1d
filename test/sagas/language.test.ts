import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen } from '@testing-library/react-native';
import type { Language } from '../../src/api/schema';
import { languageChosen } from '../../src/reducers/preferences';
import type { AppStore } from '../../src/store';
import { dumpStorage, restartApp } from '../support/device';
import { createFakeAdapters } from '../support/fakeAdapters';
import { advanceTime, renderScreen, typeText } from '../support/renderApp';

async function chooseLanguage(store: AppStore, language: Language) {
  await act(async () => store.dispatch(languageChosen(language)));
  await advanceTime();
}

it('follows English, Arabic, English with the direction and keeps a draft', async () => {
  const params = { communityId: 'elm' };
  const english = await renderScreen('ThreadEditor', params);
  await typeText('Title', 'Rent strike');

  await chooseLanguage(english.store, 'ar');
  const arabic = await restartApp(createFakeAdapters({ token: 'token-1', isRtl: true }));
  await chooseLanguage(arabic.store, 'en');
  await restartApp(english.adapters, [{ name: 'Tabs' }, { name: 'ThreadEditor', params }]);

  expect(english.adapters.layoutDirection.applyDirection.mock.calls).toEqual([[true]]);
  expect(arabic.adapters.layoutDirection.applyDirection.mock.calls).toEqual([[false]]);
  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Rent strike');
});

it('writes the language before the reload', async () => {
  const { adapters, store } = await renderScreen('Tabs');
  const { applyDirection } = adapters.layoutDirection;
  applyDirection.mockImplementation(dumpStorage);

  await chooseLanguage(store, 'ar');

  expect(await applyDirection.mock.results[0]?.value).toContain('"language":"ar"');
});

it('does not reload when the drafts cannot be written', async () => {
  const { adapters, store } = await renderScreen('Tabs');
  const failure = new Error('Disk full');
  jest.mocked(AsyncStorage.setItem).mockRejectedValueOnce(failure).mockRejectedValueOnce(failure);

  await chooseLanguage(store, 'ar');

  expect(adapters.layoutDirection.applyDirection).not.toHaveBeenCalled();
});

it('does not reload between two left-to-right languages', async () => {
  const { adapters, store } = await renderScreen('Tabs');

  await chooseLanguage(store, 'fr');

  expect(adapters.layoutDirection.applyDirection).not.toHaveBeenCalled();
});

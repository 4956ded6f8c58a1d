import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import * as languages from '../../../../src/i18n/languages';
import { buildPollOfKind } from '../../../builders/polls';
import { createFakeAdapters } from '../../../support/fakeAdapters';
import { renderPoll, restartOnPoll } from '../renderPoll';

afterEach(() => jest.mocked(languages.getDeviceLanguage).mockRestore());

it.each([
  { deviceLanguage: 'en', isRtl: true, expected: { ios: true, android: false } },
  { deviceLanguage: 'ar', isRtl: false, expected: { ios: true, android: false } },
  { deviceLanguage: 'ar', isRtl: true, expected: { ios: false, android: false } },
  { deviceLanguage: 'en', isRtl: false, expected: { ios: false, android: false } },
] as const)(
  'follows isRtl=$isRtl on a device in $deviceLanguage',
  async ({ deviceLanguage, isRtl, expected }) => {
    await renderPoll(buildPollOfKind('scoring'));
    jest.spyOn(languages, 'getDeviceLanguage').mockReturnValue(deviceLanguage);

    await restartOnPoll(createFakeAdapters({ token: 'token-1', isRtl }));

    expect(screen.getByLabelText('Roof')).toHaveProp('inverted', Platform.select(expected));
  },
);

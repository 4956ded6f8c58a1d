import { File } from 'expo-file-system';
import { createDeviceFileSharing } from '../../src/adapters/fileSharing';
import { nativeModules } from '../support/nativeModules';

const { startActivity } = nativeModules.ExpoIntentLauncher;

function openCalendarFile() {
  const file = { name: 'Meeting.ics', mimeType: 'text/calendar' };
  return createDeviceFileSharing('').openBytes(file, new Uint8Array(1));
}

it('opens a file with ACTION_VIEW and a readable content URI', async () => {
  jest.spyOn(File.prototype, 'contentUri', 'get').mockReturnValue('content://Meeting.ics');

  await openCalendarFile();

  expect(startActivity).toHaveBeenCalledWith('android.intent.action.VIEW', {
    data: 'content://Meeting.ics',
    type: 'text/calendar',
    flags: 1,
  });
});

it('shows the share sheet when no app views the file', async () => {
  startActivity.mockRejectedValue(new Error('android.content.ActivityNotFoundException'));

  await openCalendarFile();

  expect(nativeModules.ExpoSharing.shareAsync).toHaveBeenCalledTimes(1);
});

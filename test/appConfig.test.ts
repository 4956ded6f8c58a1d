import { expo } from '../app.json';

it('excludes the cache and the drafts from Android backups', () => {
  expect(expo.android.allowBackup).toBe(false);
});

it.each(['READ_EXTERNAL_STORAGE', 'WRITE_EXTERNAL_STORAGE'])('blocks the permission %s', (name) => {
  expect(expo.android.blockedPermissions).toContain(`android.permission.${name}`);
});

import { screen } from '@testing-library/react-native';
import { pressControl, typeText } from '../../support/renderApp';
import { renderAnnouncement, saveEdit, serveBilingualCommunity } from './renderTexts';

beforeEach(serveBilingualCommunity);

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

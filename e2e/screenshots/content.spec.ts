import { captureScreens } from './captureScreens';

captureScreens(
  'announcements',
  async ({ t, signIn, openCommunity, pressControl, captureScreen, goBack }) => {
    await signIn('dana');
    await openCommunity('announcements');
    await captureScreen('announcement-list');
    await pressControl('Water off Tuesday');
    await captureScreen('announcement-detail');
    await pressControl(t('common.seeAll'));
    await captureScreen('announcement-recipients');
    await goBack();
    await goBack();
    await pressControl(t('announcements.new'));
    await captureScreen('announcement-editor');
  },
);

captureScreens(
  'discussions',
  async ({ t, signIn, openCommunity, pressControl, captureScreen, closeOverlay }) => {
    await signIn('maria');
    await openCommunity('discussions');
    await captureScreen('discussion-list');
    await pressControl(t('discussions.new'));
    await captureScreen('discussion-editor');
    await closeOverlay();
    await pressControl('rent reduction');
    await captureScreen('discussion-thread');
    await pressControl(t('discussions.messageOptions'));
    await captureScreen('discussion-menu');
    await pressControl(t('reports.report'));
    await captureScreen('discussion-report');
  },
);

captureScreens(
  'calendar',
  async ({
    t,
    signIn,
    openCommunity,
    pressControl,
    captureScreen,
    goBack,
    closeOverlay,
    patchResponse,
  }) => {
    await signIn('dana');
    await openCommunity('calendar');
    await captureScreen('calendar-month');
    await pressControl(t('events.new'));
    await captureScreen('calendar-editor');
    await closeOverlay();
    await pressControl(t('common.optionsFor', { name: t('tabs.calendar') }));
    await pressControl(t('calendarFeed.title'));
    await captureScreen('calendar-subscription');
    await goBack();
    await pressControl(t('events.listView'), 'radio');
    await captureScreen('calendar-list');
    for (const [name, title] of Object.entries({
      going: 'General meeting',
      full: 'Know your rights',
    })) {
      await pressControl(title);
      await captureScreen(`calendar-event-${name}`);
      if (name === 'full') {
        await pressControl(t('events.full'));
        await captureScreen('calendar-attendees');
        await goBack();
      }
      await goBack();
    }
    await patchResponse(/\/events\/[\w-]+$/, { status: 'cancelled' });
    await pressControl('Courtyard clean-up day');
    await captureScreen('calendar-event-all-day-cancelled');
  },
);

captureScreens('files', async (driver) => {
  const { t, signIn, openCommunity, pressControl, captureScreen } = driver;
  await signIn('dana');
  await openCommunity('files');
  await captureScreen('files-list');
  await pressControl('Roof damage.png');
  await captureScreen('files-detail');
  await pressControl(t('common.optionsFor', { name: 'Roof damage.png' }));
  await captureScreen('files-menu');
  await pressControl(t('files.rename'));
  await captureScreen('files-rename');
  await driver.closeOverlay();
  await pressControl(t('common.optionsFor', { name: 'Roof damage.png' }));
  await pressControl(t('files.move'));
  await captureScreen('files-move');
});

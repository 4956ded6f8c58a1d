import { captureScreens } from './captureScreens';

const MEETING_URL = /\/meetings\/[\w-]+$/;
const PLANNED_MEETING = { status: 'planned', currentItemId: null, items: [], presentCount: 0 };

captureScreens('meeting for a member', async (driver) => {
  const { t, pressControl, goBack, captureScreen } = driver;
  await driver.signIn('maria');
  await captureScreen('home-with-meeting');
  await pressControl(t('meetings.open'));
  await captureScreen('meeting');
  await pressControl(t('meetingVotes.voteNow'));
  await captureScreen('meeting-ballot');
  await goBack();
  await pressControl('Solar panels');
  await captureScreen('agenda-item');
  await goBack();
  await goBack();

  await driver.patchResponse(MEETING_URL, {
    ...PLANNED_MEETING,
    participation: { voterId: 'maria', isVoter: true, isPresent: false, proxy: null },
    heldProxies: [
      { voterId: 'ruth', displayName: 'Ruth Weiss', household: '4C', status: 'requested' },
    ],
  });
  await pressControl(t('meetings.open'));
  await captureScreen('meeting-arrival');
  await pressControl(t('attendance.checkInSelf'));
  await captureScreen('meeting-check-in');
  await driver.closeOverlay();
  await pressControl(t('proxies.give'));
  await captureScreen('proxy-holder');
  await goBack();
  await goBack();

  await driver.openCommunity('files', 'Maple Court Co-op');
  await pressControl(t('minutes.list'));
  await captureScreen('minutes-list');
  await pressControl('Special members');
  await captureScreen('minutes');
  await pressControl(t('minutes.print'));
  await driver.capturePrintout('print-minutes');
});

captureScreens('meeting preparation', async (driver) => {
  const { t, pressControl, captureScreen } = driver;
  await driver.signIn('dana');
  await driver.patchResponse(MEETING_URL, PLANNED_MEETING);
  await pressControl(t('meetings.open'));
  await captureScreen('meeting-planned');
  await driver.selectMenuAction(t('meetings.rules'));
  await captureScreen('meeting-rules');
});

captureScreens('meeting for its chair', async (driver) => {
  const { t, pressControl, goBack, closeOverlay, captureScreen } = driver;
  // The socket would overwrite the patched `ballotCount` with the real one.
  await driver.page.routeWebSocket('**/socket', () => {});
  await driver.signIn('dana');
  await pressControl(t('meetings.open'));
  await driver.selectMenuAction(t('meetings.rules'));
  await captureScreen('meeting-rules-locked');
  await closeOverlay();
  await pressControl(t('chair.title'));
  await captureScreen('chair');
  await pressControl(t('amendments.add'));
  await captureScreen('amendment-editor');
  await closeOverlay();
  await driver.selectMenuAction(t('agenda.addItem'));
  await captureScreen('agenda-item-editor');
  await closeOverlay();
  await pressControl(t('common.optionsFor', { name: t('notes.name') }));
  await pressControl(t('common.edit'));
  await captureScreen('note-editor');
  await closeOverlay();
  await pressControl(t('attendance.title'), 'radio');
  await captureScreen('attendance');
  await pressControl(t('attendance.code'));
  await captureScreen('attendance-code');
  await closeOverlay();
  await pressControl(t('common.optionsFor', { name: 'Luc Martin' }));
  await pressControl(t('proxies.record'));
  await captureScreen('signed-proxy');
  await goBack();
  await goBack();

  await driver.patchResponse(/\/polls\/[\w-]+$/, { ballotCount: 0 });
  await pressControl(t('chair.title'));
  await pressControl(t('meetingVotes.countHands'));
  await driver.page.getByRole('textbox').first().fill('26');
  await captureScreen('show-of-hands');
  await closeOverlay();
  await goBack();
  await goBack();

  await driver.openCommunity('files', 'Maple Court Co-op');
  await pressControl(t('minutes.list'));
  await pressControl('Special members');
  await pressControl(t('minutes.addCorrection'));
  await captureScreen('minutes-correction');
  await closeOverlay();
  await goBack();
  await driver.patchResponse(/\/meetings\/[\w-]+\/minutes$/, { finalizedAt: null });
  await pressControl('Special members');
  await captureScreen('minutes-draft');
  await pressControl(t('minutes.namesHint'));
  await captureScreen('minutes-attendees');
});

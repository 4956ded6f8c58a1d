import { captureScreens } from './captureScreens';

captureScreens('paper ballots', async (driver) => {
  const { t, page, pressControl, fillField, goBack, captureScreen } = driver;
  await driver.signIn('dana');
  await driver.openCommunity('polls', 'Maple Court Co-op');
  await pressControl('Spend up to $90,000');
  await captureScreen('poll-with-papers');
  await pressControl(t('paperBallots.title'));
  await captureScreen('paper-voters');
  await driver.capturePrintout('print-blank-ballot', t('paperBallots.print'));
  await goBack();
  await driver.selectMenuAction(t('common.edit'));
  await captureScreen('poll-editor-locked');
  await driver.closeOverlay();
  await goBack();

  await pressControl(t('polls.phases.ended'), 'radio');
  await pressControl('Allow bicycles');
  await captureScreen('results-with-papers');
  await goBack();
  await pressControl('Who should audit');
  await captureScreen('poll-counting');
  await pressControl(t('paperCount.title'));
  await captureScreen('paper-totals');
  await goBack();
  await goBack();

  const options = ['Ruth Mansour', 'Omar Chen'].map((label) => ({ id: label, label }));
  const papers = {
    answers: [{ kind: 'ranked', optionIds: ['Omar Chen', 'Ruth Mansour'] }],
    spoiledCount: 1,
  };
  await driver.patchResponse(/\/polls\/[\w-]+$/, {
    kind: 'ranked',
    config: { kind: 'ranked', seatCount: 1 },
    options,
  });
  await pressControl('Who should audit');
  for (const isComplete of [false, true]) {
    const enteredBy = { id: 'luc', displayName: 'Luc Martin' };
    await driver.patchResponse(/paper-count$/, { papers, isComplete, enteredBy, canConfirm: true });
    await pressControl(t('paperCount.title'));
    await captureScreen(isComplete ? 'paper-review' : 'paper-answers');
    await goBack();
  }
  await goBack();

  await pressControl(t('polls.new'));
  await pressControl(t('pollKinds.yes_no.name'), 'radio');
  await fillField(t('pollEditor.question'), 'Amend the bylaws?');
  await pressControl(t('common.next'));
  await captureScreen('poll-rules-collapsed');
  await driver.pressExactButton(t('common.advancedOptions'));
  await pressControl(t('electorates.label'));
  await pressControl(t('electorates.names.households'), 'radio');
  await fillField(t('pollEditor.quorum'), '34');
  await page.getByRole('switch', { name: t('paperBallots.title') }).check();
  await captureScreen('poll-advanced-rules');
});

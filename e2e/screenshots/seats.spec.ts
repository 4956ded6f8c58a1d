import { captureScreens } from './captureScreens';

captureScreens('seats', async (driver) => {
  const { page, t, signIn, openCommunity, pressControl, pressExactButton, captureScreen } = driver;

  async function captureRecord(name: string) {
    await pressControl(t('pollRecord.title'));
    await driver.capturePrintout(name);
  }

  await signIn('dana');
  await openCommunity('polls', 'Maple Court Co-op');
  await page.getByText(t('polls.phases.ended'), { exact: true }).click();

  await pressControl('Choose our two delegates');
  await pressControl(t('seats.stv.nextRound'));
  await captureScreen('result-stv');
  await pressControl(t('seats.stv.nextRound'));
  await page.getByText(t('seats.stv.showTable')).click();
  await page.getByRole('table').scrollIntoViewIfNeeded();
  await captureScreen('result-stv-table');
  await captureRecord('record-stv');
  await driver.goBack();

  await pressControl('Elect the board');
  await captureScreen('result-seats-tie');
  await captureRecord('record-seats-tie');
  await pressControl(t('seats.startRunoff'));
  await captureScreen('runoff-editor');
  await pressExactButton(t('common.next'));
  await captureScreen('runoff-editor-rules');
});

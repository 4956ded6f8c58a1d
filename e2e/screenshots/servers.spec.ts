import { expect } from '@playwright/test';
import { openLink } from '../support/navigation';
import { captureScreens } from './captureScreens';

const SECOND_API_URL = 'https://convoca.elmst.example';

captureScreens('servers', async (driver) => {
  const { page, t, captureScreen, pressControl, pressExactButton } = driver;
  const info = await (await page.request.get('/server')).json();
  let response: { status?: number; json: object } = { status: 502, json: {} };
  await page.route(`${SECOND_API_URL}/**`, (route) => route.fulfill(response));

  await page.goto('/?server=none');
  await expect(page.getByText(t('servers.firstTitle'))).toBeVisible();
  await captureScreen('servers-first');

  await driver.signIn('maria');
  await driver.openTab('settings');
  await pressControl(t('about.title'));
  await captureScreen('servers-about');

  await openLink(page, `convoca://open?server=${SECOND_API_URL}`);
  await expect(page.getByText(t('servers.unreachable'))).toBeVisible();
  await captureScreen('servers-unreachable');

  response = { json: { ...info, name: 'Elm St Tenants Association' } };
  await pressControl(t('common.retry'));
  await captureScreen('servers-connect');

  await pressExactButton(t('common.continue'));
  await captureScreen('servers-sign-in');

  await pressControl(t('servers.change'));
  await captureScreen('servers-list');

  response = { json: { ...response.json, apiVersion: 9, minApiVersion: 9 } };
  await page.reload();
  await expect(page.getByText(t('servers.appTooOld.title'))).toBeVisible();
  await captureScreen('servers-app-too-old');
});

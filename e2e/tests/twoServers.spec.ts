import { expect, type Page } from '@playwright/test';
import { secondBaseUrl } from '../../playwright.config';
import { getButton, getHeading, getTab, getText, pressButton } from '../support/controls';
import { createCommunity } from '../support/factories';
import { test } from '../support/fixtures';
import { openLink, signIn } from '../support/navigation';
import { signUp } from '../support/steps';
import { createUser } from '../support/users';

const SESSION_TOKEN = /eyJ[\w-]+\.[\w-]+\.[\w-]+/g;

/** Records, by host, each session token in a URL, a header, a body or a socket frame. */
function recordSentTokens(page: Page): (baseUrl: string) => string[] {
  const records: { host: string; token: string }[] = [];
  function recordTokens(url: string, content: string) {
    const { host } = new URL(url);
    for (const token of content.match(SESSION_TOKEN) ?? []) records.push({ host, token });
  }
  page.on('request', (request) =>
    recordTokens(
      request.url(),
      JSON.stringify([request.url(), request.headers(), request.postData()]),
    ),
  );
  page.on('websocket', (socket) =>
    socket.on('framesent', ({ payload }) => recordTokens(socket.url(), String(payload))),
  );

  return function listTokensSentTo(baseUrl) {
    const hostRecords = records.filter(({ host }) => host === new URL(baseUrl).host);
    return [...new Set(hostRecords.map(({ token }) => token))];
  };
}

test("a newcomer goes from a second server's invite page to its community", async ({
  page,
  playwright,
  member,
}) => {
  const secondServer = await playwright.request.newContext({ baseURL: secondBaseUrl });
  const gardener = await createUser(secondServer, 'Gus Green');
  const garden = await createCommunity(gardener, { name: 'Riverside Garden' });
  const listTokensSentTo = recordSentTokens(page);
  await signIn(page, member);

  await page.goto(`${secondBaseUrl}/links/invite/${garden.inviteCode}`);
  const appLink = await page.getByRole('link', { name: 'Open in Convoca' }).getAttribute('href');
  await openLink(page, appLink ?? '');
  await expect(getHeading(page, 'Connect to this server?')).toBeVisible();
  await expect(getText(page, new URL(secondBaseUrl).host)).toBeVisible();
  await pressButton(page, 'Continue');
  await signUp(page, 'Mia Moreau', secondServer);
  await pressButton(page, 'Join Riverside Garden');
  await getTab(page, 'Members').click();
  await expect(getButton(page, /^Gus Green/)).toBeVisible();

  await page.reload();
  await getTab(page, 'Settings').click();
  await pressButton(page, /^Change server/);
  await getText(page, member.email).click();
  await getTab(page, 'Communities').click();
  await expect(getButton(page, /^Elm St Tenants/)).toBeVisible();
  await expect(getText(page, 'Riverside Garden')).toBeHidden();

  expect(listTokensSentTo(page.url())).toHaveLength(1);
  expect(listTokensSentTo(secondBaseUrl)).toHaveLength(1);
  expect(listTokensSentTo(secondBaseUrl)).not.toEqual(listTokensSentTo(page.url()));
});

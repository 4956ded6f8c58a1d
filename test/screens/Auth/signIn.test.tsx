import { act, screen } from '@testing-library/react-native';
import { buildPage, MARIA } from '../../builders/common';
import { buildInvite } from '../../builders/members';
import { restartApp } from '../../support/device';
import { createFakeAdapters } from '../../support/fakeAdapters';
import { listRequestBodies, server } from '../../support/fakeServer';
import {
  advanceTime,
  pressControl,
  startApp,
  typeText,
  waitForTapGuard,
} from '../../support/renderApp';

const UNREACHABLE_MESSAGE = "We couldn't reach the server. Check your connection and try again.";
const RATE_LIMIT_MESSAGE = 'Too many codes were requested. Try again in 15 minutes.';
const NEW_CODE_MESSAGE = 'Too many wrong tries. You need a new code.';

async function requestCode(email = 'maria@example.org') {
  await typeText('E-mail address', email);
  await pressControl('Send code');
}

async function typeWrongCodes(count: number) {
  server.onPost('/auth/verify').reply(401, { code: 'invalid_code' });
  for (let index = 0; index < count; index += 1) await typeText('Sign-in code', '11111111');
}

beforeEach(() => {
  server.onPost('/auth/request-code').reply(200, { expiresInSeconds: 600 });
  server.onPost('/auth/verify').reply(200, { token: 'token-1', user: MARIA });
});

describe('the e-mail step', () => {
  beforeEach(() => startApp());

  it('requests and verifies the code for the same trimmed address', async () => {
    await requestCode('Member@Example.org ');
    await typeText('Sign-in code', '04561298');

    expect(listRequestBodies('post', '/auth/request-code')).toEqual([
      { email: 'Member@Example.org', locale: 'en' },
    ]);
    expect(listRequestBodies('post', '/auth/verify')).toEqual([
      { email: 'Member@Example.org', code: '04561298' },
    ]);
  });

  it('guards Change server against a tap that was aimed at the previous screen', () => {
    expect(screen.getByRole('button', { name: /Change server/ })).toBeDisabled();
  });

  it('requests the e-mail in the chosen language', async () => {
    await typeText('E-mail address', 'maria@example.org');

    await pressControl('Language');
    await pressControl('Español', 'radio');
    await pressControl('Enviar código');

    expect(listRequestBodies('post', '/auth/request-code')).toMatchObject([{ locale: 'es' }]);
  });

  it('keeps the typed address through a reload', async () => {
    await typeText('E-mail address', 'maria@example.org');

    await restartApp(createFakeAdapters());

    expect(screen.getByLabelText('E-mail address')).toHaveDisplayValue('maria@example.org');
  });

  it('removes the error when the user changes the address', async () => {
    server.onPost('/auth/request-code').reply(429, { code: 'rate_limited' });
    await requestCode();

    await typeText('E-mail address', 'luc@example.org');

    expect(screen.queryByText(RATE_LIMIT_MESSAGE)).toBeNull();
  });

  it('keeps the address and asks for a retry after a timeout', async () => {
    server.onPost('/auth/request-code').timeout();

    await requestCode();

    expect(screen.getByText(UNREACHABLE_MESSAGE)).toBeOnTheScreen();
    expect(screen.getByLabelText('E-mail address')).toHaveDisplayValue('maria@example.org');
  });

  it.each([
    ['invalid_input', 422, 'Enter an e-mail address like name@example.org'],
    ['rate_limited', 429, RATE_LIMIT_MESSAGE],
  ])('explains the error %s', async (code, status, expectedMessage) => {
    server.onPost('/auth/request-code').reply(status, { code });

    await requestCode();

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  });

  it('accepts a code whose request lost its response', async () => {
    server.onPost('/auth/request-code').timeout();
    await requestCode();

    await pressControl('I already have a code');
    await typeText('Sign-in code', '04561298');

    expect(await screen.findByText("You're all caught up")).toBeOnTheScreen();
  });

  it('accepts an earlier code while new ones are rate limited', async () => {
    server.onPost('/auth/request-code').reply(429, { code: 'rate_limited' });
    await requestCode();

    await pressControl('I already have a code');
    await typeText('Sign-in code', '04561298');

    expect(await screen.findByText("You're all caught up")).toBeOnTheScreen();
  });
});

describe('the code step', () => {
  beforeEach(async () => {
    await startApp();
    await requestCode();
  });

  it.each(['٠٤٥٦١٢٩٨', '0456 1298'])('submits %s as 04561298 without a tap', async (text) => {
    await typeText('Sign-in code', text);

    expect(listRequestBodies('post', '/auth/verify')).toMatchObject([{ code: '04561298' }]);
  });

  it('does not submit an incomplete code', async () => {
    await typeText('Sign-in code', '0456129');
    await waitForTapGuard();

    expect(screen.getByRole('button', { name: 'Continue' })).toBeDisabled();
    expect(listRequestBodies('post', '/auth/verify')).toEqual([]);
  });

  it('leads a user without a community to Join', async () => {
    server.onGet('/communities').reply(200, buildPage([]));

    await typeText('Sign-in code', '04561298');

    expect(await screen.findByText('Find your people')).toBeOnTheScreen();
  });

  it('clears a wrong code and keeps the address', async () => {
    server.onPost('/auth/verify').reply(401, { code: 'invalid_code' });

    await typeText('Sign-in code', '11111111');

    expect(screen.getByText('Code not valid')).toBeOnTheScreen();
    expect(screen.getByLabelText('Sign-in code')).toHaveDisplayValue('');
    expect(screen.getByText('maria@example.org')).toBeOnTheScreen();
  });

  it('removes the error when the user types another code', async () => {
    server.onPost('/auth/verify').reply(401, { code: 'invalid_code' });
    await typeText('Sign-in code', '11111111');

    await typeText('Sign-in code', '0');

    expect(screen.queryByText('Code not valid')).not.toBeOnTheScreen();
  });

  it('returns after a restart', async () => {
    await restartApp(createFakeAdapters());

    await typeText('Sign-in code', '04561298');

    expect(listRequestBodies('post', '/auth/verify')).toEqual([
      { email: 'maria@example.org', code: '04561298' },
    ]);
  });

  it('does not return after the code has expired', async () => {
    jest.setSystemTime(Date.now() + 600_000);

    await restartApp(createFakeAdapters());

    expect(screen.queryByLabelText('Sign-in code')).not.toBeOnTheScreen();
  });

  it('asks for a new code after five wrong tries, also across a restart', async () => {
    await typeWrongCodes(4);
    await restartApp(createFakeAdapters());

    await typeWrongCodes(1);

    expect(screen.getByText(NEW_CODE_MESSAGE)).toBeOnTheScreen();
  });

  it('counts wrong tries from zero after that new code', async () => {
    await typeWrongCodes(5);
    await pressControl('Send a new code');

    await typeWrongCodes(1);

    expect(screen.getByText('Code not valid')).toBeOnTheScreen();
  });

  it('leads from the help back to the address', async () => {
    await pressControl("Didn't get the e-mail?");

    await pressControl('Change the address');

    expect(screen.getByLabelText('E-mail address')).toHaveDisplayValue('maria@example.org');
  });

  it('keeps the code for a retry after a timeout', async () => {
    server.onPost('/auth/verify').timeout();
    await typeText('Sign-in code', '04561298');

    await pressControl('Continue');

    expect(screen.getByText(UNREACHABLE_MESSAGE)).toBeOnTheScreen();
    expect(listRequestBodies('post', '/auth/verify')).toHaveLength(2);
  });

  it('explains a code that is refused after a lost response', async () => {
    server.onPost('/auth/verify').timeout();
    await typeText('Sign-in code', '04561298');
    server.onPost('/auth/verify').reply(401, { code: 'invalid_code' });

    await pressControl('Continue');

    expect(screen.getByText(/^This code may have been used up/)).toBeOnTheScreen();
  });

  it('restarts the countdown after sending a new code', async () => {
    await advanceTime(30_000);

    await pressControl('Send a new code');

    expect(listRequestBodies('post', '/auth/request-code')).toHaveLength(2);
    expect(screen.getByText('Send a new code in 0:30')).toBeOnTheScreen();
  });

  it('counts the time during which timers were suspended', async () => {
    jest.setSystemTime(Date.now() + 20_000);

    await advanceTime(1000);

    expect(screen.getByText('Send a new code in 0:09')).toBeOnTheScreen();
  });

  it('says how long to wait when a new code is rate limited', async () => {
    server.onPost('/auth/request-code').reply(429, { code: 'rate_limited' });
    await advanceTime(30_000);

    await pressControl('Send a new code');

    expect(screen.getByText(RATE_LIMIT_MESSAGE)).toBeOnTheScreen();
  });
});

describe('a link opened while signed out', () => {
  it('signs in without typing', async () => {
    const { adapters } = await startApp();

    act(() => adapters.openLink('convoca://sign-in?email=maria%40example.org&code=04561298'));
    await advanceTime();

    expect(await screen.findByText("You're all caught up")).toBeOnTheScreen();
  });

  it('shows its invitation after sign-in', async () => {
    server.onGet('/invites/K7MQ4XPD').reply(200, buildInvite({ id: 'oak', name: 'Oak Co-op' }));
    const { adapters } = await startApp();
    act(() => adapters.openLink('convoca://join?code=K7MQ4XPD'));

    await requestCode();
    await typeText('Sign-in code', '04561298');
    await waitForTapGuard();

    expect(await screen.findByRole('button', { name: 'Join Oak Co-op' })).toBeEnabled();
  });
});

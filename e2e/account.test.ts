import { CODE, mailed, TOKEN } from '../server/src/testing/mailbox';
import { newApplication, signUp } from '../server/src/testing/people';
import { expect, test } from './support/fixtures';
import { button, dialog, field, sendDialog, shown, signIn } from './support/controls';
import { inspect } from './support/inspect';

const email = 'lena.beispiel@example.org';

test.use({ env: { IMPRINT_URL: 'https://example.org/imprint', PRIVACY_URL: 'https://example.org/privacy' } });

test('an e-mail link signs in once, and leads to a new password', async ({ server, open }) => {
  await signUp(server, 'candidate', { email });
  const page = await open('/sign-in');
  await signIn(page, email, 'forgotten-it');
  await expect(shown(page, 'E-mail or password is wrong.')).toBeVisible();
  await inspect(page, 'sign-in');
  await button(page, /^Forgot the password/).click();
  await expect(field(dialog(page), 'E-mail')).toHaveValue(email);
  await inspect(page, 'link-dialog');
  await sendDialog(page, 'Send link');

  const link = `/link#token=${await mailed(server, email, TOKEN)}`;
  await page.goto(link);
  await expect(button(page, 'Sign in now')).toBeVisible();
  await inspect(page, 'link');
  await button(page, 'Sign in now').click();
  await button(page, 'Set a new password').click();
  await field(page, 'New password').fill('blaue-hobelbank-23');
  await inspect(page, 'password-dialog');
  await sendDialog(page, 'Save');
  await button(page, 'Go to Home').click();
  await expect(shown(page, 'Hello, Lena')).toBeVisible();
  await server.guest.ok('signIn', { body: { email, password: 'blaue-hobelbank-23' } });

  await page.goto(link);
  await button(page, 'Sign in now').click();
  await expect(shown(page, 'This link has expired or was already used.')).toBeVisible();
  await expect(button(page, 'Ask for a new link')).toBeVisible();
});

test('a session outlives its tab only with "Stay signed in", however the address is typed', async ({
  server,
  open,
}) => {
  await signUp(server, 'candidate', { email });
  let page = await open('/sign-in');
  async function reopen() {
    await page.close();
    page = await page.context().newPage();
    await page.goto('/');
  }
  await signIn(page, ' Lena.Beispiel@Example.org ');
  await expect(shown(page, 'Hello, Lena')).toBeVisible();

  await reopen();
  await button(page, 'Sign in').click();
  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toContain('Lena');
  await page.getByRole('checkbox', { name: 'Stay signed in' }).click();
  await signIn(page, email);
  await expect(shown(page, 'Hello, Lena')).toBeVisible();

  await reopen();
  await button(page, 'Settings').click();
  await button(page, 'Sign out').click();
  await expect(button(page, 'Create account')).toBeVisible();
  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toMatch(/Lena|token/);
});

test('settings: notifications, the confirmation code, credits, theme and language', async ({ server, open }) => {
  const lena = await signUp(server, 'candidate', { email });
  const page = await open('/settings', { as: lena });
  await page.getByRole('switch', { name: 'In the app' }).click();
  await expect(button(page, 'Imprint')).toBeVisible();
  await inspect(page, 'settings');

  await button(page, /Confirm e-mail address/).click();
  await field(page, 'Code').fill('12');
  await page.keyboard.press('Enter');
  await expect(field(page, 'Code')).toHaveAccessibleDescription('This code is wrong or has expired.');
  await inspect(page, 'code-dialog');
  await sendDialog(page, 'Confirm', { Code: await mailed(server, email, CODE) });
  await shown(page, 'The e-mail address is confirmed.').click();

  await button(page, 'Data credits').click();
  await expect(shown(page, /GeoNames/)).toBeVisible();
  await inspect(page, 'credits');
  await button(page, 'Back').click();
  await page.getByRole('radio', { name: 'Dark' }).click();
  await page.getByRole('radio', { name: 'Deutsch' }).click();
  await page.reload();
  await expect(page.getByRole('switch', { name: 'In der App' })).not.toBeChecked();
  await expect(page.locator('html')).toHaveCSS('color-scheme', 'dark');
  await expect
    .poll(async () => (await lena.ok('getAccount')).user)
    .toMatchObject({ locale: 'de', pushEnabled: false, emailConfirmed: true });
});

test('check 12, deletion: sign-in fails, and the recruiter sees the application as withdrawn', async ({
  server,
  open,
}) => {
  const { recruiter, candidate, application } = await newApplication(server);
  const page = await open('/settings', { as: candidate });
  await button(page, 'Delete account').click();
  await expect(dialog(page)).toContainText('open applications are withdrawn');
  await inspect(page, 'delete-account');
  await sendDialog(page, 'Delete for good');
  await button(page, 'Sign in').click();
  await signIn(page, candidate.email);
  await expect(shown(page, 'E-mail or password is wrong.')).toBeVisible();

  const review = await open(`/applications/${application.id}`, { as: recruiter });
  await expect(shown(review, 'This application was withdrawn.')).toBeVisible();
  await expect(review.locator('body')).not.toContainText('Lena');
});

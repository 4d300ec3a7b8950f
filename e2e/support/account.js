import { randomUUID } from 'node:crypto';
import { expect } from '@playwright/test';
import { sql } from '../../supabase/tests/support/index.js';
import { codesSentTo } from '../../supabase/tests/support/mailbox.js';

export const newAddress = () => `seller.${randomUUID().slice(0, 8)}@example.com`;

export const emailField = ({ page }) => page.getByRole('textbox', { name: 'E-mail address' });
export const codeField = ({ page }) => page.getByRole('textbox', { name: '6-digit code' });

/** From any screen. */
export async function openAccount(phone) {
  const tab = phone.page.getByRole('tab', { name: 'Account' });
  await expect(async () => {
    if (await phone.button('Back').isVisible()) await phone.back();
    await tab.click({ timeout: 1000 });
  }).toPass({ intervals: [0] });
}

export async function openFromAccount(phone, name) {
  await openAccount(phone);
  await phone.page.getByRole('button', { name }).click();
}

/** Ends on Account. */
export async function expectBalance(phone, credits) {
  await openAccount(phone);
  await expect(phone.page.getByTestId('balance')).toHaveText(String(credits));
}

/** Presses a button that mails a code for `address`, and returns the code. */
export async function receiveCode(phone, address, button) {
  // The Docker-free Supabase mails a code for linking to the account's old address.
  const rows = await sql`select email from auth.users where id = ${await phone.userId()}`;
  const codes = () => codesSentTo(address.trim().toLowerCase(), rows[0]?.email);
  const before = (await codes()).length;
  // Auth refuses a second mail within a second of the first.
  await expect(async () => {
    if (await phone.button(button).isVisible()) await phone.button(button).click({ timeout: 3000 });
    await expect.poll(async () => (await codes()).length, { timeout: 3000 }).toBeGreaterThan(before);
  }).toPass();
  return (await codes()).at(-1);
}

export async function askForCode(phone, address) {
  await emailField(phone).fill(address);
  return receiveCode(phone, address, 'Send code');
}

export async function enterCode(phone, code) {
  await codeField(phone).fill(code);
  await phone.button('Confirm').click();
}

/** From any screen, through "Link e-mail", up to its outcome. */
export async function proveAddress(phone, address) {
  await openFromAccount(phone, 'Link e-mail');
  await enterCode(phone, await askForCode(phone, address));
}

/** Ends on Account. */
export async function linkEmail(phone, address) {
  await proveAddress(phone, address);
  await expect(phone.heading('E-mail linked')).toBeVisible();
  await phone.button('Done').click();
}

/** Leaves the device's account for the one linked to `address`. Ends on Account. */
export async function recoverAccount(phone, address) {
  await proveAddress(phone, address);
  await phone.button('Switch account').click();
  await phone.button('Done').click();
  await expect(phone.text(address.trim().toLowerCase())).toBeVisible();
}

import { expect } from '@playwright/test';
import { PRODUCTS } from '../../supabase/functions/_shared/catalog.js';

export const purchaseButton = ({ page }) => page.getByRole('button', { name: /^(Buy|Subscribe)/ });
export const sheetButton = ({ page }, name) => page.getByRole('dialog').getByRole('button', { name });

/** From the Store to the fake store's confirming sheet. */
export async function openPaySheet(phone, productId) {
  const kind = PRODUCTS[productId].kind === 'pack' ? 'Packs' : 'Plans';
  await phone.page.getByRole('radio', { name: kind }).click();
  await phone.page.getByTestId(productId).click();
  await purchaseButton(phone).click();
}

export async function pay(phone, productId) {
  await openPaySheet(phone, productId);
  await sheetButton(phone, /^Pay/).click();
}

/** Starts and ends on the Store. */
export async function buy(phone, productId) {
  await pay(phone, productId);
  await expect(phone.text(`${PRODUCTS[productId].credits} credits added`)).toBeVisible();
}

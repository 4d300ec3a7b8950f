// One installation of the app, driven as a seller would.
import { join } from 'node:path';
import { expect } from '@playwright/test';
import { TEST_APP_DIR, TEST_APP_PORT } from '../../scripts/lib/testApp.js';
import { BACKGROUNDS, goalOf, GOALS } from '../../supabase/functions/_shared/catalog.js';
import { drawPhoto, planGenerator, sql } from '../../supabase/tests/support/index.js';

export class Phone {
  constructor(page) {
    this.page = page;
  }

  /** A fresh install, open and signed in. */
  static async install(page) {
    const phone = new Phone(page);
    await phone.open();
    await phone.userId();
    return phone;
  }

  // Screens behind the top one stay in the page, hidden.
  text = (text) =>
    this.page.getByText(text, { exact: true }).and(this.page.locator(':visible:not([aria-hidden=true] *)'));
  button = (name) => this.page.getByRole('button', { name, exact: true });
  heading = (name) => this.page.getByRole('heading', { name, exact: true });
  card = (background) => this.page.getByTestId(`result-${background}`);
  choice = (background) => this.page.getByRole('checkbox', { name: BACKGROUNDS[background].name });

  open = () => this.page.goto('/');
  kill = () => this.page.goto('about:blank');
  openTab = (name) => this.page.getByRole('tab', { name }).click();
  back = () => this.button('Back').click();

  async relaunch() {
    await this.kill();
    await this.open();
  }

  /** Airplane mode. The app's own files still load, as they do on a phone. */
  async goOffline() {
    await this.page.route(`http://127.0.0.1:${TEST_APP_PORT}/**`, (route) => {
      const path = decodeURIComponent(new URL(route.request().url()).pathname);
      return route.fulfill({ path: join(TEST_APP_DIR, path === '/' ? 'index.html' : path) });
    });
    // A page served this way has no address, so Chromium no longer counts it as local.
    await this.page.context().grantPermissions(['local-network-access']);
    await this.page.context().setOffline(true);
  }

  goOnline = () => this.page.context().setOffline(false);

  async userId() {
    const savedId = () => JSON.parse(localStorage.getItem('plinth.account'))?.state.account?.id;
    return (await this.page.waitForFunction(savedId)).jsonValue();
  }

  plan = async (plan) => planGenerator(await this.userId(), plan);

  async ledger() {
    const rows =
      await sql`select delta from credit_ledger where user_id = ${await this.userId()} order by at`;
    return rows.map(({ delta }) => delta);
  }

  /** `file` is a path or Playwright's `{ name, mimeType, buffer }`. */
  async pickPhoto(file) {
    const chooser = this.page.waitForEvent('filechooser');
    await this.button('Gallery').click();
    await (
      await chooser
    ).setFiles(file ?? { name: 'photo.jpg', mimeType: 'image/jpeg', buffer: await drawPhoto() });
  }

  /** From Studio to the Backgrounds screen. */
  async chooseGoal(goal, file) {
    await this.pickPhoto(file);
    await expect(this.button('Continue')).toBeVisible();
    await this.page.getByRole('checkbox', { name: 'I own this photo' }).check();
    await this.button('Continue').click();
    await this.page.getByRole('radio', { name: GOALS[goal].name }).click();
  }

  async chooseBackgrounds(backgrounds, file) {
    await this.chooseGoal(goalOf(backgrounds[0]), file);
    for (const background of backgrounds) await this.choice(background).click();
  }

  /** From Studio to the Task screen. */
  async generate(backgrounds, file) {
    await this.chooseBackgrounds(backgrounds, file);
    await this.button('Generate').click();
    await expect(this.heading('Task')).toBeVisible();
  }

  expectState = (background, state) =>
    expect(this.card(background).getByText(state, { exact: true })).toBeVisible({ timeout: 90_000 });

  /** From the Task screen to Review. */
  async review(background) {
    await this.expectState(background, 'Done');
    await this.card(background).click();
  }
}

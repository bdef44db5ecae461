import { expect, type Locator, type Page } from '@playwright/test';

/** A reception monitor, on a computer whose zone is not Dublin's. */
export const DESKTOP = {
  viewport: { width: 1280, height: 800 },
  timezoneId: 'America/New_York',
};

export const PHONE = { viewport: { width: 360, height: 740 }, hasTouch: true, isMobile: true };

/** Uses the staff console as staff do: by the words on the page. */
export class StaffConsole {
  readonly page: Page;
  readonly main: Locator;
  readonly dialog: Locator;

  constructor(page: Page) {
    this.page = page;
    this.main = page.getByRole('main');
    this.dialog = page.getByRole('dialog');
  }

  static async open(page: Page, key: string, route = '/classes'): Promise<StaffConsole> {
    const desk = new StaffConsole(page);
    await page.goto(`/staff${route}`);
    await desk.signIn(key);
    return desk;
  }

  async signIn(key: string): Promise<void> {
    await this.field('Staff key').fill(key);
    await this.press('Sign in');
    await expect(this.page.getByRole('navigation', { name: 'Menu' })).toBeVisible();
  }

  /** Follows a link of the menu. On a narrow screen, most are under More. */
  async menu(name: string): Promise<void> {
    const menu = this.page.getByRole('navigation', { name: 'Menu' });
    const link = (within: Locator): Locator => within.getByRole('link', { name, exact: true });
    const more = menu.getByRole('button', { name: /^More/ });
    await expect(menu).toBeVisible();
    if (!(await more.isVisible()) || (await link(menu).isVisible())) return link(menu).click();
    await more.click();
    await link(this.dialog).click();
    await expect(this.dialog).toBeHidden();
  }

  button(name: string, within: Locator = this.main): Locator {
    return within.getByRole('button', { name, exact: true });
  }

  press(name: string): Promise<void> {
    return this.button(name).click();
  }

  /** Presses a button of the open dialog, and waits for it to close. */
  async confirm(name: string): Promise<void> {
    await this.button(name, this.dialog).click();
    await expect(this.dialog).toBeHidden();
  }

  /** A field of the form, or of one of its rows, such as "contact 1". */
  field(label: string, row?: string): Locator {
    const within = row ? this.main.getByRole('group', { name: row, exact: true }) : this.main;
    return within.getByLabel(label, { exact: true });
  }

  async fill(typed: Record<string, string>, row?: string): Promise<void> {
    for (const [label, text] of Object.entries(typed)) {
      const field = this.field(label, row);
      const isChoice = await field.evaluate(({ tagName }) => tagName === 'SELECT');
      await (isChoice ? field.selectOption({ label: text }) : field.fill(text));
    }
  }

  /** Presses a button that opens the file dialog, and gives it a file. */
  async chooseFile(button: string, name: string, buffer: Buffer): Promise<void> {
    const chooser = this.page.waitForEvent('filechooser');
    await this.press(button);
    await (await chooser).setFiles({ name, buffer, mimeType: 'application/octet-stream' });
  }

  /** A session on the week's timetable, by its day, such as "Tuesday 2 March". */
  tile(day: string): Locator {
    return this.main.getByRole('group', { name: day, exact: true }).getByRole('link');
  }

  /** One of a member's marks on the register. */
  mark(member: string, name: string): Locator {
    return this.main
      .getByRole('tablist', { name: `Attendance of ${member}` })
      .getByRole('tab', { name });
  }

  async goToDate(date: string): Promise<void> {
    await this.press('Go to a date');
    await this.dialog.getByLabel('Date', { exact: true }).fill(date);
    await this.confirm('Show its week');
  }

  /** Waits for a page, by its title. */
  async shows(title: string | RegExp): Promise<void> {
    await expect(this.main.getByRole('heading', { level: 1 })).toHaveText(title);
  }
}

/** The least that the Centre form takes. */
export const CENTRE_DETAILS = {
  Name: 'Ashgrove Sport',
  'Main phone': '+353 (0)1 555 0100',
  'Main e-mail': 'sport@example.com',
  Address: 'College Road\nDublin 9',
  'Entrance coordinates': `53°23'06.7"N 6°15'31.7"W`,
};

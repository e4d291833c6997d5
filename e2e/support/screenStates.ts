import { expect, type Page } from '@playwright/test';

import {
  getField,
  openApp,
  openEntry,
  openSetting,
  openTab,
  pickBackup,
  pressButton,
  saveCount,
  waitForText,
} from './actions';

type Step = (page: Page) => Promise<unknown>;

export interface ScreenState {
  name: string;
  scenario?: string;
  steps?: Step[];
  /** Text or a label that appears once the state is reached. */
  readyText: string | RegExp;
}

const press =
  (name: string | RegExp): Step =>
  (page) =>
    pressButton(page, name);
const fill =
  (label: string, text: string): Step =>
  (page) =>
    getField(page, label).fill(text);
const goToTab =
  (name: string): Step =>
  (page) =>
    openTab(page, name);
const goToEntry =
  (title: string): Step =>
  (page) =>
    openEntry(page, title);
const goToSetting =
  (title: string): Step =>
  (page) =>
    openSetting(page, title);
const toggleSwitch =
  (name: string): Step =>
  (page) =>
    page.getByRole('switch', { name, exact: true }).click();
const scrollToText =
  (text: string): Step =>
  (page) =>
    page
      .getByText(text)
      .last()
      .evaluate((element) => element.scrollIntoView({ block: 'center' }));
const pickFile =
  (path: string): Step =>
  (page) =>
    pickBackup(page, path);

const scrollHistoryToEnd: Step = async (page) => {
  await page.getByRole('button', { name: 'Tallyed' }).first().hover();
  await page.mouse.wheel(0, 100_000);
};

const BACKUP = goToSetting('Backup');
const DENOMINATIONS = goToSetting('Denominations');
const MORNING_SHIFT = goToEntry('Morning shift');
const PICK_BACKUP = pickFile('test/fixtures/backup-v1.json');

const COUNT_SMALL_NOTES = [
  DENOMINATIONS,
  toggleSwitch('₹20 note'),
  press('Back'),
  goToTab('Counter'),
  fill('₹20 note quantity', '9'),
];

export const SCREEN_STATES: ScreenState[] = [
  { name: 'splash', scenario: 'pending:database.open', readyText: 'Opening Ginti' },
  { name: 'splash-error', scenario: 'fail:database.open', readyText: 'Could not open' },
  { name: 'render-error', scenario: 'render-error', readyText: 'Something went wrong' },

  { name: 'counter-empty', readyText: 'Zero Only' },
  { name: 'counter', scenario: 'sample', readyText: '259 notes' },
  {
    name: 'counter-typing',
    scenario: 'sample,keyboard',
    steps: [fill('₹200 note quantity', '37'), scrollToText('₹7,400')],
    readyText: 'Next ₹100',
  },
  {
    name: 'counter-rejected',
    scenario: 'sample',
    steps: [fill('₹500 note quantity', '12.5')],
    readyText: 'Whole numbers only',
  },
  {
    name: 'counter-expected',
    scenario: 'sample',
    steps: [fill('Expected amount', '79500'), scrollToText('Optional')],
    readyText: 'Short by ₹194',
  },
  { name: 'counter-largest', scenario: 'largest', readyText: 'Crore' },
  {
    name: 'counter-long-labels',
    scenario: 'largest,long-labels',
    steps: [scrollToText('Morning Float')],
    readyText: 'Crore',
  },
  {
    name: 'counter-custom',
    scenario: 'all-rows,keyboard',
    steps: [fill('₹100000 note quantity', '99999'), scrollToText('₹100000')],
    readyText: 'Next ₹98001',
  },
  {
    name: 'counter-negative-expected',
    steps: [fill('Minus amount', '800'), fill('Expected amount', '500')],
    readyText: 'Short by ₹1,300',
  },
  {
    name: 'counter-small-notes',
    scenario: 'keyboard',
    steps: [...COUNT_SMALL_NOTES, scrollToText('₹50')],
    readyText: 'Next ₹20 coin',
  },
  { name: 'counter-no-rows', scenario: 'no-rows', readyText: 'No denominations active' },
  {
    name: 'counter-clear',
    scenario: 'sample',
    steps: [press('Clear')],
    readyText: 'Clear the counter?',
  },
  {
    name: 'share-busy',
    scenario: 'sample,pending:receipts.createPdf',
    steps: [press('Share Tally')],
    readyText: '259 notes',
  },
  {
    name: 'share-error',
    scenario: 'sample,fail:receipts.createPdf',
    steps: [press('Share Tally')],
    readyText: 'Could not create receipt',
  },

  { name: 'save', scenario: 'sample', steps: [press('Save')], readyText: 'Description' },
  {
    name: 'save-invalid',
    scenario: 'sample,keyboard',
    steps: [press('Save'), fill('Title', ''), press('Save')],
    readyText: 'Enter a title',
  },
  {
    name: 'save-busy',
    scenario: 'largest,long-labels,pending:entries.create',
    steps: [press('Save'), press(/^Date/), press('Save')],
    readyText: 'Pick a date',
  },
  {
    name: 'save-error',
    scenario: 'sample,fail:entries.create',
    steps: [press('Save'), fill('Title', 'Evening closing'), press('Save')],
    readyText: 'Could not save',
  },
  {
    name: 'save-done',
    scenario: 'sample',
    steps: [press('Save'), fill('Title', 'Evening closing'), press('Save')],
    readyText: 'Saved to History',
  },

  {
    name: 'history',
    scenario: 'sample',
    steps: [goToTab('History')],
    readyText: 'Evening closing',
  },
  { name: 'history-empty', steps: [goToTab('History')], readyText: 'No saved counts yet' },
  {
    name: 'history-loading',
    scenario: 'pending:entries.listPage',
    steps: [goToTab('History')],
    readyText: 'Loading saved counts',
  },
  {
    name: 'history-error',
    scenario: 'fail:entries.listPage',
    steps: [goToTab('History')],
    readyText: 'Could not load History',
  },
  {
    name: 'history-page-error',
    scenario: 'entries:40,fail-later-pages',
    steps: [goToTab('History'), scrollHistoryToEnd, scrollToText('Could not load more')],
    readyText: 'Retry',
  },
  {
    name: 'history-largest',
    scenario: 'sample,largest',
    steps: [goToTab('History')],
    readyText: 'Wholesale',
  },
  {
    name: 'history-search',
    scenario: 'sample',
    steps: [goToTab('History'), press('Search'), (page) => page.keyboard.type('c')],
    readyText: 'Evening closing',
  },
  {
    name: 'history-no-matches',
    scenario: 'sample',
    steps: [goToTab('History'), press('Search'), (page) => page.keyboard.type('rent')],
    readyText: 'No matching counts',
  },

  { name: 'entry', scenario: 'sample', steps: [MORNING_SHIFT], readyText: 'Breakdown' },
  {
    name: 'entry-negative',
    scenario: 'sample',
    steps: [
      goToTab('History'),
      (page) => page.getByRole('radio', { name: 'Oldest' }).click(),
      goToEntry('Petty cash'),
      press('Copy'),
    ],
    readyText: 'Copied',
  },
  {
    name: 'entry-small-notes',
    steps: [
      ...COUNT_SMALL_NOTES,
      fill('₹20 coin quantity', '4'),
      (page) => saveCount(page, { Title: 'Change box' }),
      (page) => expect(page.getByText('Saved to History')).not.toBeInViewport(),
      goToEntry('Change box'),
    ],
    readyText: 'Breakdown',
  },
  {
    name: 'entry-largest',
    scenario: 'largest',
    steps: [goToEntry('Wholesale')],
    readyText: 'Breakdown',
  },
  {
    name: 'entry-largest-end',
    scenario: 'largest',
    steps: [goToEntry('Wholesale'), scrollToText('Wages')],
    readyText: 'Description',
  },
  {
    name: 'entry-loading',
    scenario: 'sample,pending:entries.findById',
    steps: [MORNING_SHIFT],
    readyText: 'Loading this count',
  },
  {
    name: 'entry-error',
    scenario: 'sample,fail:entries.findById',
    steps: [MORNING_SHIFT],
    readyText: 'Could not load this count',
  },
  {
    name: 'entry-not-found',
    scenario: 'sample',
    steps: [(page) => page.goto(page.url().replace('/?', '/entry/missing?'))],
    readyText: 'Count not found',
  },
  {
    name: 'entry-delete',
    scenario: 'sample',
    steps: [MORNING_SHIFT, press('Delete')],
    readyText: 'cannot be undone',
  },
  {
    name: 'edit',
    scenario: 'sample',
    steps: [
      MORNING_SHIFT,
      press('Edit'),
      fill('Minus amount', '13150'),
      scrollToText('Adjustments'),
    ],
    readyText: '−₹1,160',
  },
  {
    name: 'edit-discard',
    scenario: 'sample',
    steps: [MORNING_SHIFT, press('Edit'), press('Add one ₹500 note'), press('Cancel')],
    readyText: 'not saved yet',
  },

  {
    name: 'settings',
    scenario: 'sample',
    steps: [goToTab('Settings')],
    readyText: '6 saved counts',
  },
  {
    name: 'settings-long-labels',
    scenario: 'long-labels',
    steps: [goToTab('Settings')],
    readyText: 'Nothing saved yet',
  },
  {
    name: 'denominations',
    scenario: 'sample',
    steps: [DENOMINATIONS, toggleSwitch('₹200 note')],
    readyText: 'Removed ₹200 × 37',
  },
  {
    name: 'denominations-no-custom',
    steps: [DENOMINATIONS, scrollToText('No custom')],
    readyText: 'No custom',
  },
  {
    name: 'denominations-custom',
    scenario: 'sample',
    steps: [DENOMINATIONS, scrollToText('Small notes'), scrollToText('Meal coupon')],
    readyText: 'Edit ₹150 note',
  },
  {
    name: 'denominations-limit',
    scenario: 'all-rows',
    steps: [DENOMINATIONS, scrollToText('50 of 50 on')],
    readyText: 'reached the limit',
  },
  {
    name: 'custom-typing',
    scenario: 'keyboard',
    steps: [DENOMINATIONS, press('Add custom'), fill('Value', '150')],
    readyText: 'Kind',
  },
  { name: 'custom-add', steps: [DENOMINATIONS, press('Add custom')], readyText: 'Kind' },
  {
    name: 'custom-duplicate',
    steps: [DENOMINATIONS, press('Add custom'), fill('Value', '75'), press('Add')],
    readyText: 'already in your list',
  },
  {
    name: 'custom-edit',
    scenario: 'sample',
    steps: [
      fill('₹150 note quantity', '2'),
      DENOMINATIONS,
      press('Edit ₹150 note'),
      (page) => page.getByRole('radio', { name: 'Coin' }).click(),
    ],
    readyText: 'clears this row',
  },
  {
    name: 'custom-delete',
    scenario: 'sample',
    steps: [DENOMINATIONS, press('Delete ₹150 note')],
    readyText: 'Saved counts do not change',
  },
  {
    name: 'labels',
    steps: [goToSetting('Labels'), fill('Minus', 'Expenses'), fill('Tallyed', 'Closing Cash')],
    readyText: '12/20',
  },
  {
    name: 'labels-invalid',
    scenario: 'long-labels',
    steps: [goToSetting('Labels'), fill('Total', 'Money Counted Within The Drawer'), press('Save')],
    readyText: 'characters or fewer',
  },
  { name: 'receipt-settings', steps: [goToSetting('Receipt')], readyText: 'Preview' },
  {
    name: 'receipt-settings-filled',
    scenario: 'long-labels',
    steps: [goToSetting('Receipt')],
    readyText: '60/60',
  },
  { name: 'about', steps: [goToSetting('About')], readyText: 'Works fully offline' },

  { name: 'backup', scenario: 'sample', steps: [BACKUP], readyText: 'for Excel' },
  { name: 'backup-empty', steps: [BACKUP], readyText: 'Save a count first' },
  {
    name: 'backup-busy',
    scenario: 'sample,pending:sharing.shareFile',
    steps: [BACKUP, press(/^Back up/)],
    readyText: '100%',
  },
  {
    name: 'backup-done',
    scenario: 'sample',
    steps: [BACKUP, press(/^Back up/)],
    readyText: 'Backup file created',
  },
  { name: 'restore-preview', steps: [BACKUP, PICK_BACKUP], readyText: 'Delete nothing' },
  {
    name: 'restore-done',
    steps: [BACKUP, PICK_BACKUP, press('Restore')],
    readyText: 'Backup restored',
  },
  {
    name: 'restore-error',
    steps: [BACKUP, pickFile('package.json')],
    readyText: 'not made by Ginti',
  },
];

/** Longer than the slowest transition, the toast's spring. */
const ANIMATION_MS = 600;

export async function showState(page: Page, state: ScreenState, deviceScenario?: string) {
  const { scenario, steps = [], readyText } = state;
  await openApp(page, [scenario, deviceScenario].filter(Boolean).join());
  for (const runStep of steps) {
    await runStep(page);
  }
  await waitForText(page, readyText);
  await page.waitForTimeout(ANIMATION_MS);
}

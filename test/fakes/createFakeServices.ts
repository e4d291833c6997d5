import type { Services } from '~/shared/services';
import type { Count, Denomination, Entry } from '~/shared/types';

import { createFakeDatabase } from './fakeDatabase';
import { FakeDateTimePicker } from './FakeDateTimePicker';
import { createFakeFiles } from './fakeFiles';
import { createFakeKeyboard } from './fakeKeyboard';
import { createFakeSettings } from './fakeSettings';
import { buildCount, createUuid, DATE_LOCALE } from '../fixtures/entries';

export const PDF_URI = 'file:///cache/receipt.pdf';

export interface InitialData {
  entries?: Entry[];
  denominations?: Denomination[];
  count?: Partial<Count>;
  /** Raw stored values, which may be invalid. */
  settings?: Record<string, unknown>;
}

/** Wraps every method in a Jest mock, so that a test can inspect it or make it throw. */
function mockMethods<Service extends object>(service: Service) {
  const entries = Object.entries(service).map(([name, method]) => [name, jest.fn(method)]);
  return Object.fromEntries(entries) as jest.Mocked<Service>;
}

export function createFakeServices(data: InitialData = {}) {
  const { database, entries, denominations } = createFakeDatabase(data.entries, data.denominations);
  const draft = data.count && { count: buildCount(data.count), edit: null };

  return {
    database: mockMethods(database),
    entries: mockMethods(entries),
    denominations: mockMethods(denominations),
    settings: mockMethods(createFakeSettings({ draft, ...data.settings })),
    files: mockMethods(createFakeFiles()),
    keyboard: mockMethods(createFakeKeyboard()),
    receipts: mockMethods<Services['receipts']>({ createPdf: async () => PDF_URI }),
    sharing: mockMethods<Services['sharing']>({ shareFile: async () => undefined }),
    clipboard: mockMethods<Services['clipboard']>({ copyText: async () => undefined }),
    haptics: mockMethods<Services['haptics']>({ playTick: () => undefined }),
    system: mockMethods<Services['system']>({
      createUuid,
      getAppVersion: () => '1.2.3',
      getDateLocale: () => DATE_LOCALE,
    }),
    DateTimePicker: FakeDateTimePicker,
  } satisfies Services;
}

export type FakeServices = ReturnType<typeof createFakeServices>;

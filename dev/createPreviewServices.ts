import { settingsRepository } from '~/infrastructure/asyncStorage/settingsRepository';
import { clipboardService } from '~/infrastructure/device/clipboardService';
import { keyboardService } from '~/infrastructure/device/keyboardService';
import { systemService } from '~/infrastructure/device/systemService';
import { createSqliteServices } from '~/infrastructure/sqlite/createSqliteServices';
import { openDeviceDatabase } from '~/infrastructure/sqlite/openDeviceDatabase';
import type { Services } from '~/shared/services';

import { BrowserDateTimePicker } from './standIns/BrowserDateTimePicker';
import { browserFiles, browserReceipts, browserSharing } from './standIns/browserFiles';

/** Returns the real repositories, with stand-ins for the services that a browser lacks. */
export function createPreviewServices(): Services {
  return {
    ...createSqliteServices(openDeviceDatabase),
    settings: settingsRepository,
    clipboard: clipboardService,
    keyboard: keyboardService,
    system: systemService,
    receipts: browserReceipts,
    sharing: browserSharing,
    files: browserFiles,
    haptics: { playTick: () => undefined },
    DateTimePicker: BrowserDateTimePicker,
  };
}

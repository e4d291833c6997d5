import type { Services } from '~/shared/services';

import { settingsRepository } from './asyncStorage/settingsRepository';
import { clipboardService } from './device/clipboardService';
import { fileService } from './device/fileService';
import { hapticsService } from './device/hapticsService';
import { keyboardService } from './device/keyboardService';
import { NativeDateTimePicker } from './device/NativeDateTimePicker';
import { receiptService } from './device/receiptService';
import { sharingService } from './device/sharingService';
import { systemService } from './device/systemService';
import { createSqliteServices } from './sqlite/createSqliteServices';
import { openDeviceDatabase } from './sqlite/openDeviceDatabase';

export function createDeviceServices(): Services {
  return {
    ...createSqliteServices(openDeviceDatabase),
    settings: settingsRepository,
    receipts: receiptService,
    sharing: sharingService,
    files: fileService,
    clipboard: clipboardService,
    haptics: hapticsService,
    keyboard: keyboardService,
    system: systemService,
    DateTimePicker: NativeDateTimePicker,
  };
}

import { type ComponentType, createContext, type ReactElement, type ReactNode, use } from 'react';

import type {
  ClipboardService,
  DateTimePickerProps,
  FileService,
  HapticsService,
  KeyboardService,
  ReceiptService,
  SharingService,
  SystemService,
} from './device';
import type { DatabaseServices, SettingsRepository } from './repositories';

/** Everything that the app needs from storage and the device. An entry point supplies it. */
export interface Services extends DatabaseServices {
  settings: SettingsRepository;
  receipts: ReceiptService;
  sharing: SharingService;
  files: FileService;
  clipboard: ClipboardService;
  haptics: HapticsService;
  keyboard: KeyboardService;
  system: SystemService;
  DateTimePicker: ComponentType<DateTimePickerProps>;
}

const ServicesContext = createContext<Services | null>(null);

interface ServicesProviderProps {
  services: Services;
  children: ReactNode;
}

export function ServicesProvider({ services, children }: ServicesProviderProps): ReactElement {
  return <ServicesContext value={services}>{children}</ServicesContext>;
}

export function useServices(): Services {
  const services = use(ServicesContext);
  if (!services) throw new Error('useServices was called outside ServicesProvider');
  return services;
}

import type { DateLocale } from '../lib';

export interface ReceiptService {
  /** Prints `html` to an A4 PDF in the cache and resolves to its URI. */
  createPdf: (html: string, fileName: string) => Promise<string>;
}

export type SharedFileType = 'pdf' | 'json' | 'csv';

export interface SharingService {
  /** Opens the system share sheet. Cancellation resolves like success. */
  shareFile: (uri: string, type: SharedFileType) => Promise<void>;
}

interface OutputFile {
  uri: string;
  appendText: (text: string) => void;
  getByteCount: () => number;
}

export interface InputFile {
  name: string;
  byteCount: number;
  readText: () => Promise<string>;
}

export interface FileService {
  /** Creates an empty UTF-8 file in the cache. */
  createFile: (fileName: string) => OutputFile;
  /** Opens the system picker. Resolves to null if the user cancels. */
  pickFile: () => Promise<InputFile | null>;
  /** Deletes cached files that a receiving app can no longer be reading. */
  pruneCache: () => Promise<void>;
}

export interface ClipboardService {
  copyText: (text: string) => Promise<void>;
}

export interface HapticsService {
  playTick: () => void;
}

export interface KeyboardService {
  isVisible: () => boolean;
  /** Calls `listener` when the software keyboard appears or hides. Returns the unsubscriber. */
  subscribe: (listener: () => void) => () => void;
  /** Blurs the focused field, which hides the keyboard. */
  dismiss: () => void;
}

export interface SystemService {
  createUuid: () => string;
  getAppVersion: () => string;
  getDateLocale: () => DateLocale;
}

/** A picker is open for as long as it is mounted. */
export interface DateTimePickerProps {
  mode: 'date' | 'time';
  value: Date;
  onChange: (value: Date) => void;
  onClose: () => void;
  onError: () => void;
}

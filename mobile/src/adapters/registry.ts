import type { BackButtonAdapter } from './backButton';
import type { CalendarAdapter } from './calendar';
import type { LayoutDirectionAdapter } from './layoutDirection';
import type { SecureStorageAdapter } from './secureStorage';

/** The phone's capabilities that cannot run everywhere. The entry point passes them in. */
export interface DeviceAdapters {
  backButton: BackButtonAdapter;
  calendar: CalendarAdapter;
  layoutDirection: LayoutDirectionAdapter;
  secureStorage: SecureStorageAdapter;
}

let registeredAdapters: DeviceAdapters | null = null;

export function registerAdapters(adapters: DeviceAdapters): void {
  registeredAdapters = adapters;
}

export function getAdapters(): DeviceAdapters {
  if (!registeredAdapters) throw new Error('getAdapters was called before registerAdapters');
  return registeredAdapters;
}

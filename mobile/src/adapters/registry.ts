import type { BackButtonAdapter } from './backButton';
import type { BackgroundTaskAdapter } from './backgroundTask';
import type { CalendarAdapter } from './calendar';
import type { CallsAdapter } from './calls';
import type { CameraAdapter } from './camera';
import type { DateTimePickerAdapter } from './dateTimePicker';
import type { FilesAdapter } from './files';
import type { LayoutDirectionAdapter } from './layoutDirection';
import type { LocationAdapter } from './location';
import type { MapAdapter } from './map';
import type { MediaPickerAdapter } from './mediaPicker';
import type { NotificationsAdapter } from './notifications';
import type { PhoneSettingsAdapter } from './phoneSettings';
import type { PrintAdapter } from './print';
import type { ScreenReaderAdapter } from './screenReader';
import type { SecureStorageAdapter } from './secureStorage';
import type { VideoAdapter } from './video';
import type { WakeLockAdapter } from './wakeLock';

/** The phone's capabilities that cannot run everywhere. The entry point passes them in. */
export interface DeviceAdapters {
  backButton: BackButtonAdapter;
  backgroundTask: BackgroundTaskAdapter;
  calendar: CalendarAdapter;
  calls: CallsAdapter;
  camera: CameraAdapter;
  dateTimePicker: DateTimePickerAdapter;
  files: FilesAdapter;
  layoutDirection: LayoutDirectionAdapter;
  location: LocationAdapter;
  map: MapAdapter;
  mediaPicker: MediaPickerAdapter;
  notifications: NotificationsAdapter;
  phoneSettings: PhoneSettingsAdapter;
  print: PrintAdapter;
  screenReader: ScreenReaderAdapter;
  secureStorage: SecureStorageAdapter;
  video: VideoAdapter;
  wakeLock: WakeLockAdapter;
}

let registeredAdapters: DeviceAdapters | null = null;

export function registerAdapters(adapters: DeviceAdapters): void {
  registeredAdapters = adapters;
}

export function getAdapters(): DeviceAdapters {
  if (!registeredAdapters) throw new Error('getAdapters was called before registerAdapters');
  return registeredAdapters;
}

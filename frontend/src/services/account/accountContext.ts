import type { SendRequest } from '../../api/httpClient';
import type { Device } from '../../device/device';
import type { AccountStorage } from '../accountStorage';
import type { DeviceSettings } from '../deviceSettings';

/** What every service of a signed-in account depends on. */
export interface AccountContext extends AccountStorage {
  device: Device;
  settings: DeviceSettings;
  /** Sends a request as this account. */
  send: SendRequest;
}

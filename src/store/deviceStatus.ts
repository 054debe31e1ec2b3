export interface DeviceStatus {
  isOnline: boolean;
  isForeground: boolean;
}

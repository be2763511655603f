import type { Cancel } from '@/core/clock';
import type { SensorProfile } from '@/core/sensors/profiles';

/** `unknown` lasts until `initialize`, and on iOS until the permission prompt is answered. */
export type BluetoothState = 'unknown' | 'on' | 'off' | 'denied' | 'unsupported';

/** `failed` means repeated errors. Retries continue in that status. */
export type ConnectionStatus = 'connecting' | 'connected' | 'failed';

export interface DiscoveredSensor {
  id: string;
  name: string | null;
  profiles: SensorProfile[];
}

export interface ScanListener {
  onDiscover(sensor: DiscoveredSensor): void;
  onTimeout(): void;
  onError(message: string): void;
}

export interface ConnectionListener {
  onStatus(status: ConnectionStatus): void;
  onPacket(profile: SensorProfile, bytes: readonly number[]): void;
  onBattery(percent: number): void;
}

export interface Bluetooth {
  setStateListener(listener: (state: BluetoothState) => void): void;
  /** Reports the current state. Idempotent. On iOS the first call shows the permission prompt. */
  initialize(): Promise<void>;
  /** Shows the permission prompt if necessary, and initializes. */
  requestPermission(): Promise<void>;
  /** Requires state `on`. */
  startScan(listener: ScanListener): Cancel;
  /** Connects, and reconnects until cancelled. Requires state `on`: cancel it when that ends. */
  maintainConnection(sensorId: string, listener: ConnectionListener): Cancel;
}

export interface SensorsPlatform {
  bluetooth: Bluetooth;
}

import type { Cancel } from '@/core/clock';

export interface StravaConfig {
  clientId: string;
  redirectUri: string;
  /** The three addresses have no slash at the end. */
  siteUrl: string;
  apiUrl: string;
  relayUrl: string;
}

/** One secret, readable while the phone is locked. */
export interface Vault {
  read(): Promise<string | null>;
  write(secret: string | null): Promise<void>;
}

export interface Network {
  fetch(url: string, init: RequestInit): Promise<Response>;
  isOnline(): Promise<boolean>;
  watchOnline(listener: (online: boolean) => void): Cancel;
}

export interface StravaPlatform {
  /** Throws, naming what is missing, in a build made without Strava's settings. */
  stravaConfig(): StravaConfig;
  stravaVault: Vault;
  network: Network;
  /** Gives the address that the system browser came back with, or null if the rider closed it. */
  signInWithBrowser(url: string, redirectUri: string): Promise<string | null>;
}

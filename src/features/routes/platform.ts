import type { RouteFile } from '@/core/route/import-route';

export interface PickedFile extends RouteFile {
  /** Deletes the app's temporary copy. The rider's own file is never touched. */
  release(): void;
}

export interface RoutesPlatform {
  /** Null if the rider closes the picker. */
  pickRouteFile(): Promise<PickedFile | null>;
  /** Posts a system notification with a sound. It replaces the previous one. */
  showRouteNotification(content: { title: string; body?: string }): Promise<void>;
}

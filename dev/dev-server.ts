/** A server that `npm run dev` starts beside the workbench. */
export interface DevServer {
  /** `EXPO_PUBLIC_` variables that tell the workbench where it is. */
  env: Record<string, string>;
  stop(): Promise<void>;
}

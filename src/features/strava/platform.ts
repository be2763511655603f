export type StravaPlatform = object;

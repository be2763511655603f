export type PagesPlatform = object;

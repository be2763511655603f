export type RoutesPlatform = object;

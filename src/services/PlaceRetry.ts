export type PlaceRetry = object;

export type PhotoLabeller = object;

export function usePlaceLookups(): void {}

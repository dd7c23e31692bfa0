export function useHealthSync(): void {}

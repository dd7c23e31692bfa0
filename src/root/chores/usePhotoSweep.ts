export function usePhotoSweep(): void {}

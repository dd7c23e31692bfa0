export function useExportSweep(): void {}

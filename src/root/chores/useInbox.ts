export function useInbox(): void {}

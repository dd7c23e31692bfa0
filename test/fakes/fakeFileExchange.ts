import type { FileExchange } from '@/services/FileExchange';

export function fakeFileExchange(): FileExchange {
  return {};
}

import type { FileExchange } from '@/services/FileExchange';

export function phoneFileExchange(): FileExchange {
  return {};
}

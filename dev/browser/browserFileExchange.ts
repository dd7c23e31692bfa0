import type { FileExchange } from '@/services/FileExchange';

export function browserFileExchange(): FileExchange {
  return {};
}

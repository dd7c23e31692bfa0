import { useHealthLink } from '@/shared/components/health/useHealthLink';
import { useOnForeground } from '@/shared/hooks/useOnForeground';

export function useHealthSync(): void {
  useOnForeground(useHealthLink().refresh);
}

import { useEffect } from 'react';
import { useServices } from '@/shared/providers/ServicesContext';

/** An export stays until the next launch, since the app that it went to may still be reading it. */
export function useExportSweep(): void {
  const { files, printer } = useServices();

  useEffect(() => {
    // A file that will not go must not stop the app from opening. The next launch tries again.
    void Promise.allSettled([files, printer].map(async (store) => store.clear()));
  }, [files, printer]);
}

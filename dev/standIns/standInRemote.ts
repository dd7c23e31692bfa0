import type { RemoteServices } from '@/services/Services';

export function standInRemote(): RemoteServices {
  return {
    place: { lookup: async () => ({ name: 'Corner café' }) },
    reading: { run: async () => ({ text: 'A reading.' }) },
    photoRead: { suggest: async () => ({ foods: [] }) },
  };
}

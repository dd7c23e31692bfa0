import { useRouter } from 'expo-router';

export function useOpenFood(): (id: string) => void {
  const router = useRouter();
  return (id) => router.navigate({ pathname: '/food/[id]', params: { id } });
}

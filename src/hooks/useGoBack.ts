import { useRouter } from 'expo-router';

/** Returns a function that leaves the screen: back, or to Today if a link opened it directly. */
export function useGoBack(): () => void {
  const router = useRouter();
  return () => (router.canGoBack() ? router.back() : router.replace('/'));
}

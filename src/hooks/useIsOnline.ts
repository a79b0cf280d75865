import { useServices } from '../context/ServicesContext';
import { useStoreValue } from './useStoreValue';

export function useIsOnline(): boolean {
  return useStoreValue(useServices().networkStatus);
}

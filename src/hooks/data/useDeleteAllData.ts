import { useMutation, useQueryClient, type UseMutationResult } from '@tanstack/react-query';
import { useServices } from '../../context/ServicesContext';
import { useToastStore } from '../../context/ToastContext';
import { deleteAllData } from '../../usecases/data/deleteAllData';

/** Deletes what is stored and what is in memory. The onboarding guard then leaves the screen. */
export function useDeleteAllData(): UseMutationResult<void, Error, void> {
  const services = useServices();
  const queryClient = useQueryClient();
  const toastStore = useToastStore();
  return useMutation({
    mutationFn: async () => {
      // A toast's Undo would write a deleted record back.
      toastStore.setValue(null);
      await deleteAllData(services);
      queryClient.clear();
      toastStore.setValue({ message: 'All data deleted' });
    },
  });
}

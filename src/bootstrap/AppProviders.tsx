import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { FormatterProvider } from '../context/FormatterContext';
import { ServicesContext } from '../context/ServicesContext';
import { ThemeProvider } from '../context/ThemeContext';
import { ToastProvider } from '../context/ToastContext';
import type { Services } from '../usecases/services';

/** All data is local: work runs offline, fails without retries, and is fresh until a write. */
function createQueryClient(): QueryClient {
  const options = { networkMode: 'always', retry: false } as const;
  return new QueryClient({
    defaultOptions: { queries: { ...options, staleTime: Infinity }, mutations: options },
  });
}

interface AppProvidersProps {
  services: Services;
  children: ReactNode;
}

/** These wrap the router, so the root layout's error boundary can use them too. */
export function AppProviders({ services, children }: AppProvidersProps): ReactNode {
  const [queryClient] = useState(createQueryClient);
  return (
    <ServicesContext value={services}>
      <QueryClientProvider client={queryClient}>
        <ThemeProvider>
          <FormatterProvider>
            <ToastProvider>{children}</ToastProvider>
          </FormatterProvider>
        </ThemeProvider>
      </QueryClientProvider>
    </ServicesContext>
  );
}

import { QueryClient } from '@tanstack/react-query';

// A call is tried even when the phone thinks that it is offline, so that the screen can say so instead of waiting.
export const queryClient = new QueryClient({
  defaultOptions: {
    queries: { retry: false, networkMode: 'always', refetchOnReconnect: true },
    mutations: { networkMode: 'always' },
  },
});

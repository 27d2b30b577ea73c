import { QueryCache, QueryClient } from '@tanstack/react-query';

const LOCAL_READS = {
  networkMode: 'always',
  retry: false,
  // Only a write makes an answer stale, and it says so.
  staleTime: Infinity,
  // What the user erases must not live on in memory.
  gcTime: 0,
};

/** The answers to one account's reads. Like the app store, it stands still in the background. */
export const createReadCache = ({ changes, appState, reportError }) => {
  const client = new QueryClient({
    defaultOptions: { queries: LOCAL_READS },
    queryCache: new QueryCache({ onError: reportError }),
  });

  const outdate = async (queryKey) => {
    // Invalidating alone would let a first read that began before the write stand as the answer.
    await client.cancelQueries({ queryKey });
    const refetchType = appState.isForeground() ? 'active' : 'none';
    await client.invalidateQueries({ queryKey, refetchType });
  };

  const catchUp = () => client.refetchQueries({ type: 'active', stale: true });

  /** Starts following writes, and returns the function that stops it. */
  const connect = () => {
    const stops = [
      changes.subscribe(({ topics }) => topics.forEach(outdate)),
      appState.subscribe((isForeground) => isForeground && catchUp()),
    ];
    return () => stops.forEach((stop) => stop());
  };

  return { client, connect };
};

import { keepPreviousData, useQuery } from '@tanstack/react-query';

/**
 * How a screen reads stored data. `key` holds everything that `read` uses. If a write can change
 * the answer, the key starts with that write's topic (rules/topics.js).
 *
 * After a change of key, `data` is the last answer until the new one comes, so screens do not
 * flicker. `isLoading` is true meanwhile. A long read can take `{ signal }`, which aborts when its
 * answer is no longer wanted.
 */
export const useRead = (key, read, options) => {
  const { data, error, isPending, isPlaceholderData, refetch } = useQuery({
    queryKey: key,
    queryFn: async (query) => (await read(query)) ?? null,
    placeholderData: keepPreviousData,
    ...options,
  });
  return { data, error, isLoading: isPending || isPlaceholderData, reload: () => refetch() };
};

import { useIsFocused } from '@react-navigation/native';
import { keepPreviousData, useInfiniteQuery } from '@tanstack/react-query';
import { useServices } from '../../../context/ServicesContext.js';
import { TOPICS } from '../../../rules/topics.js';

const PAGE_LENGTH = 20;

const joinPages = ({ pages }) => ({
  answeredQuery: pages[0].query,
  rows: pages.flatMap((page) => page.rows),
});

/** The traces that match, a page at a time. After a change it reads again as far as it had got. */
export const useTraceList = (query) => {
  const { traces } = useServices();
  const { data, error, refetch, hasNextPage, fetchNextPage } = useInfiniteQuery({
    queryKey: [...TOPICS.library, 'list', query],
    queryFn: async ({ pageParam: after }) => ({
      query,
      rows: await traces.list({ ...query, after, limit: PAGE_LENGTH }),
    }),
    initialPageParam: null,
    getNextPageParam: ({ rows }) => rows[PAGE_LENGTH - 1],
    select: joinPages,
    placeholderData: keepPreviousData,
    // It stands still under another screen, where every typed letter is a change.
    enabled: useIsFocused(),
  });

  return {
    ...data,
    error,
    reload: () => refetch(),
    loadMore: () => hasNextPage && fetchNextPage({ cancelRefetch: false }),
  };
};

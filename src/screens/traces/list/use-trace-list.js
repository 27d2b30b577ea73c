import { useIsFocused } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { useAsyncRead } from '../../../components/use-async-read.js';
import { useAppStore, useServices } from '../../../context/ServicesContext.js';

const PAGE_LENGTH = 20;

/** Stands still under another screen, where every typed letter is a change. */
const useRevisionWhileFocused = () => {
  const isFocused = useIsFocused();
  const current = useAppStore('traces', (state) => (isFocused ? state.revision : null));
  const [seen, setSeen] = useState(current);
  if (current !== null && current !== seen) setSeen(current);
  return seen;
};

/** The traces that match, a page at a time. After a change it reads again as far as it had got. */
export const useTraceList = (query) => {
  const { traces } = useServices();
  const revision = useRevisionWhileFocused();
  const queryKey = JSON.stringify(query);
  const [wanted, setWanted] = useState({ queryKey, count: PAGE_LENGTH });
  const lastRead = useRef(null);
  const count = wanted.queryKey === queryKey ? wanted.count : PAGE_LENGTH;
  const stamp = `${revision} ${queryKey}`;

  const { data, error, reload } = useAsyncRead(async () => {
    const kept = lastRead.current?.stamp === stamp ? lastRead.current.rows.slice(0, count) : [];
    const page = await traces.list({ ...query, after: kept.at(-1), limit: count - kept.length });
    lastRead.current = { stamp, query, rows: [...kept, ...page] };
    return lastRead.current;
  }, [stamp, count]);

  const loadMore = () => {
    if (data?.rows.length === count) setWanted({ queryKey, count: count + PAGE_LENGTH });
  };

  return { rows: data?.rows, answeredQuery: data?.query, error, reload, loadMore };
};

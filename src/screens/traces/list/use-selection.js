import { useMemo, useState } from 'react';

const NOTHING = { byId: new Map(), holdsAllOf: null };

const withTraces = (byId, traces) => new Map([...byId, ...traces.map((it) => [it.id, it])]);

/** The traces that are ticked in the list. `holdsAllOf` is the query that Select all was for. */
export const useSelection = () => {
  const [state, setState] = useState(null);

  const actions = useMemo(() => {
    // A slow read or write may end after the user has left the selection.
    const change = (changesOf) => setState((now) => now && { ...now, ...changesOf(now.byId) });
    return {
      begin: () => setState(NOTHING),
      end: () => setState(null),
      addAll: (traces, query) =>
        change((byId) => ({ byId: withTraces(byId, traces), holdsAllOf: query })),
      /** Takes newer versions of selected traces. */
      renew: (traces) =>
        change((byId) => ({
          byId: withTraces(
            byId,
            traces.filter(({ id }) => byId.has(id)),
          ),
        })),
      toggle: (trace) =>
        change((before) => {
          const byId = new Map(before);
          if (!byId.delete(trace.id)) byId.set(trace.id, trace);
          return { byId, holdsAllOf: null };
        }),
    };
  }, []);

  const { byId, holdsAllOf } = state ?? NOTHING;
  const traces = useMemo(() => [...byId.values()], [byId]);
  return {
    ...actions,
    isActive: state !== null,
    traces,
    holdsAllOf,
    has: ({ id }) => byId.has(id),
  };
};

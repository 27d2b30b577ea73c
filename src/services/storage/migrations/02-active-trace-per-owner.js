// An account cannot finish another's trace, so one that was left paused must not block it.
export default `
  DROP INDEX one_active_trace;
  CREATE UNIQUE INDEX one_active_trace ON traces (owner_id) WHERE state <> 'finished';
`;

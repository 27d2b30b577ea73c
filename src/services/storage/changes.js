import { createStore } from 'zustand/vanilla';
import { TOPICS } from '../../rules/topics.js';

/** Tells the screens what each write has changed, so that they read it again. */
export const createChanges = () => {
  const changes = createStore(() => ({ topics: [] }));
  let bulkJobCount = 0;

  const announceChange = (topics) =>
    changes.setState({
      topics: topics.filter((topic) => bulkJobCount === 0 || topic !== TOPICS.library),
    });

  /**
   * For a job that changes many traces. A read of the library may cover them all, so it waits for
   * the job's end, and does not run again after each trace.
   */
  const inBulk = async (job) => {
    bulkJobCount += 1;
    try {
      return await job();
    } finally {
      bulkJobCount -= 1;
      changes.setState({ topics: [TOPICS.library] });
    }
  };

  return { changes, announceChange, inBulk };
};

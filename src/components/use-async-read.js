import { useCallback, useEffect, useState } from 'react';
import { shallow } from 'zustand/vanilla/shallow';

/**
 * Runs `read` now and whenever one of `inputs` changes, and ignores an answer that a newer read
 * has overtaken. `data` keeps the last good answer meanwhile, so that screens do not flicker.
 */
export const useAsyncRead = (read, inputs) => {
  const [attempt, setAttempt] = useState(0);
  const [answer, setAnswer] = useState({ question: null, data: undefined, error: null });
  const question = [...inputs, attempt];

  useEffect(() => {
    let isCurrent = true;
    const settle = (outcome) => {
      if (isCurrent) setAnswer(({ data }) => ({ question, data, error: null, ...outcome }));
    };
    (async () => read())().then(
      (data) => settle({ data }),
      (error) => settle({ error }),
    );
    return () => {
      isCurrent = false;
    };
    // eslint-disable-next-line react-hooks/exhaustive-deps -- the caller lists what `read` uses
  }, question);

  const reload = useCallback(() => setAttempt((count) => count + 1), []);
  const isLoading = !shallow(answer.question, question);
  return { data: answer.data, error: isLoading ? null : answer.error, isLoading, reload };
};

import { useState } from 'react';
import { shallow } from 'zustand/shallow';
import { useAsyncRead } from '../../components/use-async-read.js';

/**
 * `useAsyncRead` for inputs that follow a finger: it waits for one read to end before it starts
 * the next, and skips the values in between, so reads never pile up behind a drag.
 */
export const usePacedRead = (read, inputs) => {
  const [pacedInputs, setPacedInputs] = useState(inputs);
  const result = useAsyncRead(read, pacedInputs);
  if (!result.isLoading && !shallow(pacedInputs, inputs)) setPacedInputs(inputs);
  return result;
};

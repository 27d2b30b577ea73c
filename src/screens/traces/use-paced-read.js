import { hashKey } from '@tanstack/react-query';
import { useState } from 'react';
import { useRead } from '../../components/use-read.js';

/**
 * `useRead` for a key that follows a finger: it waits for one read to end before it starts the
 * next, and skips the values in between, so reads never pile up behind a drag.
 */
export const usePacedRead = (key, read) => {
  const [paced, setPaced] = useState({ key, read });
  const result = useRead(paced.key, paced.read);
  if (!result.isLoading && hashKey(paced.key) !== hashKey(key)) setPaced({ key, read });
  return result;
};

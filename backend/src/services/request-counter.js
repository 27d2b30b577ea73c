import { LRUCache } from 'lru-cache';

const MAX_REMEMBERED_CLIENTS = 20_000;
const MAX_BLOCK_SIZE = 10;
const MIN_BLOCKS_PER_WINDOW = 60;

/**
 * A store for express-rate-limit whose count all processes share. A process reserves a small
 * block of a client's hits at a time and hands them out from memory, so that a burst, or a client
 * past the limit, costs few writes. Together they never let more than the limit through.
 */
export const createRequestCounter = ({ requestCountModel, vault, limit, windowMs }) => {
  const blockSize = Math.min(MAX_BLOCK_SIZE, Math.ceil(limit / MIN_BLOCKS_PER_WINDOW));
  const blocks = new LRUCache({ max: MAX_REMEMBERED_CLIENTS });

  const isSpent = ({ hits, lastHit, resetTime }) =>
    resetTime <= Date.now() || (hits >= lastHit && hits < limit);

  const refill = async (key, block) => {
    const reserved = await requestCountModel.add(vault.fingerprint(key), blockSize, windowMs);
    block.hits = reserved.hits - blockSize;
    block.lastHit = reserved.hits;
    block.resetTime = new Date(Date.now() + reserved.remainingMs);
  };

  return {
    increment: async (key) => {
      if (!blocks.has(key)) blocks.set(key, { resetTime: new Date(0) });
      const block = blocks.get(key);
      while (isSpent(block)) {
        block.refilling ??= refill(key, block).finally(() => (block.refilling = null));
        await block.refilling;
      }
      block.hits += 1;
      return { totalHits: block.hits, resetTime: block.resetTime };
    },

    // The library insists on these two, but calls them only under options that are not in use.
    decrement: () => {},
    resetKey: () => {},
  };
};

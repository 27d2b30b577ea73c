import { setTimeout as delay } from 'node:timers/promises';

const TICKET_LIFETIME_S = 10;
const RENEW_EVERY_MS = 2_500;
const POLL_EVERY_MS = 50;

/**
 * First-come, first-served queues that all processes share. A place in one is a row that its
 * process keeps renewing, so slow work holds no database connection, and the place of a process
 * that dies frees itself.
 */
export const createQueues = ({ log, ticketModel }) => {
  const underWay = new Set();
  let isClosed = false;

  const reportFailure = (error) => log.warn('A place in a queue could not be updated', error);

  const waitForTurn = async (holder, capacity, deadlineMs) => {
    for (;;) {
      const ahead = await ticketModel.renew(holder, TICKET_LIFETIME_S);
      if (ahead < capacity) return true;
      if (ahead === undefined || isClosed || Date.now() >= deadlineMs) return false;
      await delay(POLL_EVERY_MS);
    }
  };

  const workWhileRenewing = async (holder, work, busyError) => {
    const lapse = new AbortController();
    const renew = async () => {
      const ahead = await ticketModel.renew(holder, TICKET_LIFETIME_S);
      if (ahead === undefined) lapse.abort(busyError());
    };
    const renewals = setInterval(() => renew().catch(reportFailure), RENEW_EVERY_MS);
    try {
      return await work(lapse.signal);
    } finally {
      clearInterval(renewals);
    }
  };

  const takeTurn = async ({ name, capacity = 1, deadlineMs, busyError }, work) => {
    const holder = await ticketModel.take(name, TICKET_LIFETIME_S);
    try {
      if (!(await waitForTurn(holder, capacity, deadlineMs))) throw busyError();
      return await workWhileRenewing(holder, work, busyError);
    } finally {
      await ticketModel.remove(holder).catch(reportFailure);
    }
  };

  return {
    /**
     * Runs `work(signal)` once fewer than `capacity` are ahead in the named queue, or throws
     * `busyError()` at `deadlineMs`. The signal aborts if the place is lost in mid-work.
     */
    run: (queue, work) => {
      const turn = takeTurn(queue, work).finally(() => underWay.delete(turn));
      underWay.add(turn);
      return turn;
    },

    whenIdle: async () => {
      while (underWay.size > 0) await Promise.allSettled(underWay);
    },

    /** Sends away those who are still waiting. */
    close: () => {
      isClosed = true;
    },
  };
};

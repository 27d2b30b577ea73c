import { EventEmitter, once } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import { z } from 'zod';
import { FAULT_KINDS } from './fault-kinds.js';
import { Refusal } from './refusal.js';
import { ENDPOINTS } from './traffic.js';

const wholeNumber = z.coerce.number().int().min(0);

const faultSchema = z
  .strictObject({
    endpoint: z.enum([...Object.keys(ENDPOINTS), 'all']),
    kind: z.enum(Object.keys(FAULT_KINDS)),
    times: wholeNumber.min(1).optional(),
    status: wholeNumber.min(200).max(599).optional(),
    message: z.string().optional(),
    retryAfterS: wholeNumber.optional(),
    delayMs: wholeNumber.optional(),
  })
  .refine(({ endpoint, kind }) => endpoint === 'upload' || !FAULT_KINDS[kind].isForUploads, {
    path: ['kind'],
    message: 'This kind of fault is only for the upload endpoint',
  });

const readFault = (input) => {
  const { data, error } = faultSchema.safeParse(input);
  if (error) throw new Refusal(400, z.prettifyError(error));
  return { ...FAULT_KINDS[data.kind].defaults, ...data };
};

const createFault = (settings, onRelease) => {
  const events = new EventEmitter();
  const released = once(events, 'release');
  const fault = {
    ...settings,
    hitCount: 0,
    heldCount: 0,
    wait: () => {
      fault.heldCount += 1;
      events.emit('held');
      if (fault.delayMs === undefined) return released;
      return Promise.race([released, sleep(fault.delayMs, null, { ref: false })]);
    },
    /** Resolves once this fault has made that many requests wait. */
    held: async (count = 1) => {
      while (fault.heldCount < count) await once(events, 'held');
    },
    /** Switches the fault off, and lets go of whatever it holds. */
    release: () => {
      onRelease(fault);
      events.emit('release');
    },
  };
  return fault;
};

/** A fault strikes every request to its endpoint, or only the first `times`, until released. */
export const createFaults = () => {
  const active = new Set();
  let nextId = 1;

  const list = () => [...active];

  const add = (input) => {
    const fault = createFault({ ...readFault(input), id: nextId++ }, (it) => active.delete(it));
    active.add(fault);
    return fault;
  };

  const inject = (endpoint) => (request, response, next) => {
    const fault = list().find(
      (it) => [endpoint, 'all'].includes(it.endpoint) && it.hitCount < (it.times ?? Infinity),
    );
    if (!fault) return next();
    fault.hitCount += 1;
    return FAULT_KINDS[fault.kind].apply({ request, response, next, fault, wait: fault.wait });
  };

  const clear = () => list().forEach((fault) => fault.release());

  return { add, list, inject, clear };
};

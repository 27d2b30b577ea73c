import assert from 'node:assert/strict';
import { test } from 'node:test';
import { byUrgency } from '../../src/rules/notices.js';

test('errors come before warnings, and otherwise notices keep their order', () => {
  const killed = { tone: 'warning', title: 'Recording was interrupted' };
  const arrived = { tone: 'success', title: 'Your zones have arrived' };
  const plainMap = { title: 'The map is plain' };
  const full = { tone: 'error', title: 'Storage is full' };
  const waiting = { tone: 'warning', title: 'Waiting for GPS' };
  const queue = byUrgency([killed, null, arrived, plainMap, false, full, waiting]);
  assert.deepEqual(queue, [full, killed, waiting, arrived, plainMap]);
});

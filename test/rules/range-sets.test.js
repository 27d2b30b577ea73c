import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import {
  intersectRanges,
  mergeRanges,
  rangesAfterErasure,
  subtractRanges,
  uniteRanges,
} from '../../src/rules/track/range-sets.js';

const anyRanges = fc.array(
  fc.tuple(fc.nat(40), fc.nat(8)).map(([fromSeq, span]) => ({ fromSeq, toSeq: fromSeq + span })),
  { maxLength: 6 },
);

const seqsOf = (ranges) =>
  ranges.flatMap(({ fromSeq, toSeq }) =>
    Array.from({ length: toSeq - fromSeq + 1 }, (_, index) => fromSeq + index),
  );

test('ranges merge, intersect, subtract, unite and renumber as the sets of their points do', () => {
  const agreesWithSets = (first, second) => {
    const [ranges, others] = [mergeRanges(first), mergeRanges(second)];
    const seqs = [...new Set(seqsOf(first))].sort((a, b) => a - b);
    const isInOthers = (seq) => seqsOf(second).includes(seq);
    assert.deepEqual(seqsOf(ranges), seqs);
    assert.deepEqual(seqsOf(intersectRanges(ranges, others)), seqs.filter(isInOthers));
    assert.deepEqual(
      seqsOf(subtractRanges(ranges, others)),
      seqs.filter((seq) => !isInOthers(seq)),
    );
    assert.deepEqual(
      seqsOf(uniteRanges(ranges, others)),
      seqsOf(mergeRanges([...first, ...second])),
    );
    assert.deepEqual(
      seqsOf(rangesAfterErasure(ranges, others)),
      seqs.filter(isInOthers).map((seq) => seqsOf(others).indexOf(seq)),
    );
  };
  fc.assert(fc.property(anyRanges, anyRanges, agreesWithSets), { seed: 1 });
});

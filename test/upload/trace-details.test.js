import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  MAX_TAG_COUNT,
  checkTraceDetails,
  joinTags,
  splitTags,
} from '@treadline/contract/trace-details.js';
import * as fc from 'fast-check';

const SOUND = { description: 'Towpath', tags: '', visibility: 'trackable' };

const faultOf = (fields) => {
  const { details, faults } = checkTraceDetails({ ...SOUND, ...fields });
  assert.equal(details, null);
  assert.equal(faults.length, 1);
  return faults[0];
};

test('tags split on commas and never on spaces', () => {
  assert.deepEqual(splitTags('Lake District'), ['Lake District']);
  assert.deepEqual(splitTags(' a, ,b,a '), ['a', 'b']);
  assert.deepEqual(splitTags('東京、徒歩，川'), ['東京', '徒歩', '川']);
  assert.deepEqual(splitTags(' , '), []);
});

test('a lone tag is sent with a comma, so that OpenStreetMap keeps it whole', () => {
  assert.equal(joinTags(['Lake District']), 'Lake District,');
  assert.equal(joinTags([]), '');
});

test('whatever is typed, the server reads the same tags as the form', () => {
  const typed = fc.string({ unit: fc.constantFrom(...'ab ,\t\n，é') });
  fc.assert(
    fc.property(typed, (text) => {
      assert.deepEqual(splitTags(joinTags(splitTags(text))), splitTags(text));
    }),
    { seed: 1 },
  );
});

test('sound details come back trimmed and on one line', () => {
  const fields = { description: ' Mill\r\nLane ', tags: 'a, b', visibility: 'identifiable' };
  assert.deepEqual(checkTraceDetails(fields), {
    details: { description: 'Mill Lane', tags: ['a', 'b'], visibility: 'identifiable' },
    faults: [],
  });
});

test('tags are optional, a description is not', () => {
  assert.deepEqual(checkTraceDetails({ ...SOUND, tags: undefined }).details.tags, []);
  for (const description of [undefined, '', ' \n\u00a0\u0085']) {
    assert.deepEqual(faultOf({ description }), {
      field: 'description',
      reason: 'required',
      message: 'Description required',
    });
  }
});

test('length counts code points, as OpenStreetMap does', () => {
  assert.deepEqual(checkTraceDetails({ ...SOUND, description: '🥾'.repeat(255) }).faults, []);
  assert.equal(faultOf({ description: '🥾'.repeat(257) }).excess, 2);
  assert.equal(faultOf({ tags: 'a'.repeat(256) }).reason, 'tooLong');
});

test('a refused character is named', () => {
  for (const character of '/;.?%#') {
    const fault = faultOf({ tags: `fine, St${character} Ives` });
    assert.deepEqual([fault.field, fault.character], ['tags', character]);
    assert.ok(fault.message.includes(character));
  }
  assert.equal(faultOf({ description: 'a\u0007b' }).character, 'U+0007');
  assert.equal(faultOf({ tags: 'a\uffffb' }).character, 'U+FFFF');
});

test('the number of tags is limited', () => {
  const tags = Array.from({ length: MAX_TAG_COUNT + 1 }, (_, index) => `t${index}`).join();
  assert.equal(faultOf({ tags }).reason, 'tooMany');
});

test('a retired, unknown or missing visibility is refused, never replaced', () => {
  for (const visibility of ['private', 'public', 'everyone', undefined]) {
    assert.equal(faultOf({ visibility }).field, 'visibility');
  }
});

test('a field that is not text is refused by name', () => {
  assert.equal(faultOf({ description: ['one', 'two'] }).field, 'description');
});

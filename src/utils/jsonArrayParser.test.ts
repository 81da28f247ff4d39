import fc from 'fast-check';

import { splitIntoBatches } from './batches';
import { createJsonArrayParser } from './jsonArrayParser';

test('returns the same objects as JSON.parse for any chunk length', () => {
  const punctuation = fc.string({ unit: fc.constantFrom(...'"\\{}[],:a') });
  const object = fc.dictionary(punctuation, fc.oneof(punctuation, fc.jsonValue({ maxDepth: 2 })));

  fc.assert(
    fc.property(
      fc.array(object),
      object,
      fc.integer({ min: 1, max: 50 }),
      (entries, other, chunkLength) => {
        const json = JSON.stringify({ before: [other], entries, after: { entries: [other] } });
        const parser = createJsonArrayParser('entries');
        const chunks = splitIntoBatches([...json], chunkLength).map((batch) => batch.join(''));

        expect(chunks.flatMap(parser.parseChunk)).toEqual(JSON.parse(json).entries);
      },
    ),
    { seed: 20240229, numRuns: 300 },
  );
});

test('the outline has null in place of each returned object', () => {
  const parser = createJsonArrayParser('entries');
  parser.parseChunk('{"entries":[{"a":1},7,[{}]],"version":1}');

  expect(parser.parseOutline()).toEqual({ entries: [null, 7, [{}]], version: 1 });
});

test('throws early on a long document without the array', () => {
  expect(() => createJsonArrayParser('entries').parseChunk('x'.repeat(8_000_001))).toThrow(
    RangeError,
  );
});

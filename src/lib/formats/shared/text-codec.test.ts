import { runJobSync } from '../../jobs/job';
import { decodeText, encodeInChunks, EncodingError } from './text-codec';

// The odd prefix puts a chunk boundary inside a character, in both UTF-8 and UTF-16.
const LONG_TEXT = `a${'😀'.repeat(40_000)}`;

test('encodeInChunks keeps a surrogate pair at a chunk boundary', () => {
  expect(Buffer.from(runJobSync(encodeInChunks(LONG_TEXT))).toString()).toBe(LONG_TEXT);
});

test('decodeText joins a character that a chunk boundary splits', () => {
  expect(decodeText(Buffer.from(LONG_TEXT))).toBe(LONG_TEXT);
});

test('decodeText throws for a truncated last character', () => {
  expect(() => decodeText(Buffer.from('é').subarray(0, 1))).toThrow(EncodingError);
});

import { salvageQueue } from './queue-salvage';
import { QUEUE_V1_TEXT, TRUNCATED_QUEUE_TEXT } from './queue-v1.fixtures';

it.each([
  ['a truncated end', TRUNCATED_QUEUE_TEXT, ['upload-1', 'upload-2']],
  ['a damaged start', QUEUE_V1_TEXT.slice(50), ['upload-2', 'upload-3']],
  ['a gap in one upload', QUEUE_V1_TEXT.replace(/"id":"upload-2".*?\},/, ''), ['upload-1', 'upload-3']],
  ['a value of the wrong type', QUEUE_V1_TEXT.replace('"faults":1', '"faults":"x"'), ['upload-2', 'upload-3']],
  ['an invalid time', QUEUE_V1_TEXT.replace('2027-03-13T10:01', 'x'), ['upload-2', 'upload-3']],
  ['another format version', QUEUE_V1_TEXT.replace('"version":1', '"version":2'), []],
])('salvages the complete uploads of a queue with %s', (_damage, text, expectedIds) => {
  expect(salvageQueue(text).uploads.map((upload) => upload.id)).toEqual(expectedIds);
});

it('salvages a run whose dog name contains the upload delimiter', () => {
  const dogName = '{"type":"run"';
  const text = TRUNCATED_QUEUE_TEXT.replace('"Ária"', JSON.stringify(dogName));

  expect(salvageQueue(text).uploads[0]).toMatchObject({ competitor: { dogName } });
});

it('leaves only the unreadable upload in the remainder', () => {
  const { remainder } = salvageQueue(TRUNCATED_QUEUE_TEXT);

  expect(remainder).toContain('Bóris');
  expect(remainder).not.toContain('Ária');
});

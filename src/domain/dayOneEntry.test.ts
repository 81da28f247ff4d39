import { buildDayOneEntry } from '../../test/fixtures/dayOne';

import { convertDayOneEntry } from './dayOneEntry';

const convertFields = (fields: Record<string, unknown>) =>
  convertDayOneEntry(buildDayOneEntry(fields));

test.each([
  ['a legacy zone name', { timeZone: 'US/Pacific' }, '2024-02-29'],
  ['a fixed offset', { timeZone: 'GMT-0330' }, '2024-02-29'],
  [
    'only a location',
    { timeZone: undefined, location: { timeZoneName: 'America/Lima' } },
    '2024-02-29',
  ],
  ['an unknown zone', { timeZone: 'Mars/Olympus' }, '2024-03-01'],
])('dates an entry with %s', (_name, fields, expectedDate) => {
  const { entry } = convertFields({ creationDate: '2024-03-01T03:15:00Z', ...fields });

  expect(entry.localDate).toBe(expectedDate);
});

test.each(['2024-05-04T08:15Z', '2024-05-04 08:15:00.000Z', '2024-05-04T10:15:00+0200'])(
  'reads the time %s',
  (creationDate) => {
    expect(convertFields({ creationDate }).entry.createdAt).toBe(Date.UTC(2024, 4, 4, 8, 15));
  },
);

test.each(['2024-05-04T08:15:00', '2023-02-29T08:15:00Z'])(
  'skips an entry made at %s',
  (creationDate) => {
    expect(convertFields({ creationDate })).toMatchObject({ skipReason: 'invalid' });
  },
);

test('takes the text from richText when text is empty', () => {
  const contents = [{ text: 'Title\n' }, { embeddedObjects: [] }, { text: '2 * 3 < 7' }];
  const { entry } = convertFields({ text: '', richText: JSON.stringify({ contents }) });

  expect(entry.bodyHtml).toBe('<p>Title</p><p>2 * 3 &lt; 7</p>');
});

test('skips an entry that holds only a photo', () => {
  expect(convertFields({ text: '![](dayone-moment://A1)', photos: [{}] })).toEqual({
    entry: null,
    skipReason: 'empty',
    attachmentCount: 1,
  });
});

test('turns Unicode line separators into line breaks and drops control characters', () => {
  expect(convertFields({ text: 'one\u2028two\0' }).entry.bodyHtml).toBe('<p>one<br>two</p>');
});

test('ignores tags that are blank or not strings', () => {
  expect(convertFields({ tags: [' ', null, ' long  walks '] }).entry.tagNames).toEqual([
    'long walks',
  ]);
});

import { splitLinks } from './links';

function listLinks(text: string): string[] {
  return splitLinks(text).flatMap(segment => (segment.isLink ? [segment.text] : []));
}

it.each([
  ['See https://example.org/a?b=1&c=2.', ['https://example.org/a?b=1&c=2']],
  ['(http://example.org), HTTPS://example.org/ü!', ['http://example.org', 'HTTPS://example.org/ü']],
  ['https://example.org/Hall_(north)', ['https://example.org/Hall_(north)']],
  ['tel:112 file:///a lampstand://sign-in https://', []],
])('finds the http(s) links in %s', (text, expected) => {
  expect(listLinks(text)).toEqual(expected);
});

it('keeps every character of the text', () => {
  const text = '<b>Map</b>:\nhttps://example.org, thanks';

  expect(
    splitLinks(text)
      .map(segment => segment.text)
      .join(''),
  ).toBe(text);
});

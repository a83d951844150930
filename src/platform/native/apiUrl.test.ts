import { resolveApiUrl } from './apiUrl';

it('defaults to the local server in development', () => {
  expect(resolveApiUrl(undefined, true)).toBe('http://localhost:8000');
});

it.each([undefined, 'http://api.example.org'])('refuses %s in a release build', url => {
  expect(() => resolveApiUrl(url, false)).toThrow('https://');
});

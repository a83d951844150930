import { html } from './html';

it('escapes text in content and in attributes', () => {
  const text = `<b title="x">O'Neil & Co`;
  const escapedText = '&lt;b title=&quot;x&quot;&gt;O&#39;Neil &amp; Co';

  expect(html`<p title="${text}">${text}</p>`.markup).toBe(`<p title="${escapedText}">${escapedText}</p>`);
});

it('inserts nested markup unchanged', () => {
  expect(html`${[html`<br />`, '<br />']}`.markup).toBe('<br />&lt;br /&gt;');
});

it('omits false, null and undefined, but not zero', () => {
  expect(html`${[false, null, undefined, 0]}`.markup).toBe('0');
});

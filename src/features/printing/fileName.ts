// Four bytes a character stay below the 255 bytes that file systems allow.
const MAX_STEM_LENGTH = 60;

/** Joins `words` into a name that every file system accepts. A long name loses the end of its first word. */
export function buildFileName(words: string[], extension: string): string {
  const [firstWord = '', ...otherWords] = words.map(word => word.replace(/[\p{Cc}\\/:*?"<>|#%]/gu, ' '));
  const suffix = [...otherWords.join(' ')].slice(0, MAX_STEM_LENGTH);
  const prefix = [...firstWord].slice(0, MAX_STEM_LENGTH - suffix.length);
  const stem = `${prefix.join('')} ${suffix.join('')}`.replace(/\s+/g, ' ').replace(/^[. ]+|[. ]+$/g, '');
  return `${stem || 'Lampstand'}.${extension}`;
}

/** Letters that Unicode normalization does not split into a base letter and an accent. */
const BASE_LETTERS: Record<string, string> = { ł: 'l', ø: 'o', đ: 'd', ß: 'ss', æ: 'ae', œ: 'oe', ı: 'i' };

/** Returns `text` in lower case and without accents. */
export function normalizeText(text: string): string {
  return text
    .toLowerCase()
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/[łøđßæœı]/g, letter => BASE_LETTERS[letter] ?? letter);
}

/** Keeps the items whose text contains every word of `query`, ignoring case and accents. */
export function filterByQuery<Item>(items: Item[], query: string, getText: (item: Item) => string): Item[] {
  const words = normalizeText(query).split(/\s+/).filter(Boolean);
  if (words.length === 0) {
    return items;
  }
  return items.filter(item => {
    const text = normalizeText(getText(item));
    return words.every(word => text.includes(word));
  });
}

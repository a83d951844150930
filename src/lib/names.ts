interface Named {
  firstName: string;
  lastName: string;
}

export function getFullName({ firstName, lastName }: Named): string {
  return `${firstName} ${lastName}`.trim();
}

export function sortByName<Item extends Named>(
  people: Item[],
  compareText: (first: string, second: string) => number,
): Item[] {
  return [...people].sort(
    (first, second) =>
      compareText(first.lastName, second.lastName) || compareText(first.firstName, second.firstName),
  );
}

export function getInitials(name: string): string {
  const words = name.trim().split(/\s+/);
  const outerWords = words.length > 1 ? [words[0], words.at(-1)] : words;
  return outerWords
    .map((word = '') => [...word][0] ?? '')
    .join('')
    .toUpperCase();
}

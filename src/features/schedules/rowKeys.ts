/** Returns a unique key for each of `names`, by numbering the repetitions of a name. */
export function buildRowKeys(names: string[]): string[] {
  return names.map(
    (name, index) => `${name}:${names.slice(0, index).filter(other => other === name).length}`,
  );
}

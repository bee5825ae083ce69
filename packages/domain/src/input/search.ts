function normalizeSearchText(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase();
}

/** Returns whether every word of `searchText` occurs in `values`, ignoring case and accents. */
export function matchesSearchText(searchText: string, ...values: (string | null)[]): boolean {
  const searchedText = normalizeSearchText(values.join(' '));
  return normalizeSearchText(searchText)
    .split(/\s+/)
    .every((word) => searchedText.includes(word));
}

/** Counts code points of the trimmed text, as the server does. */
export function countCharacters(text: string): number {
  return Array.from(text.trim()).length;
}

export function getInitials(name: string): string {
  const words = name.trim().split(/\s+/).slice(0, 2);
  return words
    .map((word) => Array.from(word)[0])
    .join("")
    .toUpperCase();
}

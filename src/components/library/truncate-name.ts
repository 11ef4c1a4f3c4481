const MAX_CHARACTER_COUNT = 36;

/** Shortens a name inside a sheet's title, where German and Japanese put the verb after it. */
export function truncateName(name: string): string {
  const characters = [...name];
  if (characters.length <= MAX_CHARACTER_COUNT) return name;
  return `${characters
    .slice(0, MAX_CHARACTER_COUNT - 1)
    .join('')
    .trimEnd()}…`;
}

/** The URI of a handed-over file is not a route. The importer receives the file from `incomingFiles`. */
export function redirectSystemPath({ path, initial }: { path: string; initial: boolean }): string | null {
  if (!/^(file|content):/i.test(path)) return path;
  return initial ? '/' : null;
}

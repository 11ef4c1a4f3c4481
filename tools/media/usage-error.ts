/** The command line is wrong. The tool prints its usage and exits with status 2. */
export class UsageError extends Error {}

/** Also recognises the errors of `parseArgs`. */
export function isUsageError(error: unknown): boolean {
  return error instanceof UsageError || /^ERR_PARSE_ARGS/.test((error as { code?: string }).code ?? '');
}

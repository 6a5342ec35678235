const GROUP_LENGTH = 5;

/** ABCDE-23456. The server ignores the hyphen. */
export function formatAccessCode(code: string): string {
  return `${code.slice(0, GROUP_LENGTH)}-${code.slice(GROUP_LENGTH)}`;
}

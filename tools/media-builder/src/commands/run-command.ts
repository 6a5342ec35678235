import { getErrorMessage } from '../content/errors';

/** Runs a command. On failure prints the message without a stack trace and sets exit code 1. */
export async function runCommand(command: () => void | Promise<void>): Promise<void> {
  try {
    await command();
  } catch (error) {
    console.error(getErrorMessage(error));
    process.exitCode = 1;
  }
}

export function getErrorMessage(error: unknown): string {
  return error instanceof Error ? error.message : String(error);
}

/** Runs `action`, and prefixes each line of any error message with `context`. */
export function runWithContext<Result>(context: string, action: () => Result): Result {
  try {
    return action();
  } catch (error) {
    const lines = getErrorMessage(error).split('\n');
    throw new Error(lines.map((line) => `${context}: ${line}`).join('\n'), { cause: error });
  }
}

/** Runs `action`; on failure appends the message to `errors` and returns undefined. */
export function collectError<Result>(errors: string[], action: () => Result): Result | undefined {
  try {
    return action();
  } catch (error) {
    errors.push(getErrorMessage(error));
    return undefined;
  }
}

/** Returns `options[name]`, or throws an error that lists the available names. */
export function getOption<Value>(options: Partial<Record<string, Value>>, name: string, noun: string): Value {
  const value = options[name];
  if (value !== undefined) {return value;}
  const names = Object.keys(options).filter((key) => options[key] !== undefined);
  throw new Error(`${noun} "${name}" does not exist here; available: ${names.join(', ') || 'none'}`);
}

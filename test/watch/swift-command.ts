/** Returns the program and arguments for `command`, prefixed with `SWIFT_WRAPPER` if it is set. */
export function buildSwiftCommand(program: string, ...args: string[]): [string, string[]] {
  const wrapper = process.env.SWIFT_WRAPPER;
  return wrapper ? [wrapper, [program, ...args]] : [program, args];
}

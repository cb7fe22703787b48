// Every parser returns `{ value }` or `{ error: { code, details } }`, with a code from errors/.

export function accept(value) {
  return { value };
}

export function reject(code, details) {
  return { error: { code, details } };
}

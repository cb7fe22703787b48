export async function resolveAreaText(_context, _address) {
  return 'România';
}

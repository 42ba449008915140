// SCAFFOLD
export function AlertHost(): null {
  return null;
}

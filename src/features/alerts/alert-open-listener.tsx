// SCAFFOLD
export function AlertOpenListener(): null {
  return null;
}

// SCAFFOLD
export function AbsenceSettings(): null {
  return null;
}

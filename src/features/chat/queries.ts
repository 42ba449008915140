// SCAFFOLD
export function useUnreadMessageCount(): number | undefined {
  return undefined;
}

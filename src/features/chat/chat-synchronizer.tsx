// SCAFFOLD
export function ChatSynchronizer(): null {
  return null;
}

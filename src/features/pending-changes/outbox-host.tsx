// SCAFFOLD
import type { PropsWithChildren, ReactNode } from 'react';

export function OutboxHost({ children }: PropsWithChildren): ReactNode {
  return children;
}

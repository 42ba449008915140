import { messageOutboxHandler } from '@/features/chat/message-outbox';
import { taskOutboxHandler } from '@/features/tasks/task-outbox';
import type { OutboxHandler } from '@/outbox/outbox-entry';

export const OUTBOX_HANDLERS: OutboxHandler[] = [taskOutboxHandler, messageOutboxHandler];

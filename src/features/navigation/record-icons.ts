import type { RecordType } from '@/api/schema';
import type { IconName } from '@/components/icon';

export const RECORD_ICONS: Record<RecordType, IconName> = {
  approval: 'shield-checkmark-outline',
  attachment: 'attach',
  conversation: 'chatbubbles-outline',
  document: 'document-text-outline',
  inbox_item: 'file-tray-outline',
  invitation: 'mail-outline',
  message: 'chatbubble-outline',
  project: 'layers-outline',
  report: 'bar-chart-outline',
  request: 'ticket-outline',
  request_type: 'options-outline',
  routine: 'repeat-outline',
  session: 'key-outline',
  task: 'checkbox-outline',
  user: 'person-outline',
  workspace: 'business-outline',
};

import type { Attachment, FieldDefinition, RequestType } from '@/api/schema';

export type RequestFormValues = {
  title: string;
  /** By `getAnswerKey`, so that answers survive a change of type and back. */
  answers: Record<string, string>;
  attachments: Attachment[];
};

export function getAnswerKey(requestType: RequestType, field: FieldDefinition): string {
  return `${requestType.id}_${field.type}_${field.key}`;
}

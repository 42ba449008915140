/** Finds and completes the mention that is being typed. */
import type { ConversationMember } from '@/api/schema';

const MAXIMUM_SUGGESTION_COUNT = 20;
/** An `@` that starts a word, and up to 40 characters on the same line after it. */
const PARTIAL_MENTION_PATTERN = /(?:^|[^A-Za-z0-9])@([^@\n]{0,40})$/;

function normalizeName(name: string): string {
  return name
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase();
}

function findPartialName(body: string, caretIndex: number): string | undefined {
  return PARTIAL_MENTION_PATTERN.exec(body.slice(0, caretIndex))?.[1];
}

/** The members with a word of their name that starts with the text between `@` and the caret. */
export function suggestMembers(
  body: string,
  caretIndex: number,
  members: ConversationMember[],
): ConversationMember[] {
  const partialName = findPartialName(body, caretIndex);
  if (partialName === undefined) return [];
  const prefix = ` ${normalizeName(partialName)}`;
  return members
    .filter(({ name }) => ` ${normalizeName(name)}`.includes(prefix))
    .slice(0, MAXIMUM_SUGGESTION_COUNT);
}

/** Replaces the text between `@` and the caret with `name`, by which the server finds the member. */
export function completeMention(body: string, caretIndex: number, name: string): string {
  const startIndex = caretIndex - (findPartialName(body, caretIndex)?.length ?? 0);
  return `${body.slice(0, startIndex)}${name} ${body.slice(caretIndex).replace(/^ /, '')}`;
}

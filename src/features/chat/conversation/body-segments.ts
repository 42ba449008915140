import type { Mention } from '@/api/schema';

export type BodySegment = { text: string; url?: string; mention?: Mention };

/** Only web addresses become links, so a message can open no other app or scheme. */
const URL_PATTERN = /\b(?:https?:\/\/|www\.)[^\s<>"“”，。]+/i;

/** Drops the punctuation that ends the sentence, but keeps a bracket that the address opened. */
function trimUrl(text: string): string {
  let length = text.length;
  const punctuation = text.includes('(') ? ".,;:!?'’" : ".,;:!?'’)]";
  while (punctuation.includes(text.charAt(length - 1)) && length > 0) length--;
  return text.slice(0, length);
}

function escapePattern(text: string): string {
  return text.replace(/[.*+?^${}()|[\]\\]/g, '\\$&');
}

/** Splits `body` into plain text, web links and the names of `mentions`. */
export function splitBody(body: string, mentions: Mention[]): BodySegment[] {
  const namePatterns = [...mentions]
    .sort((a, b) => b.name.length - a.name.length)
    .map(({ name }) => `@${escapePattern(name)}`);
  const pattern = new RegExp([URL_PATTERN.source, ...namePatterns].join('|'), 'gi');
  const segments: BodySegment[] = [];
  let offset = 0;
  for (const { 0: match, index } of body.matchAll(pattern)) {
    const isMention = match.startsWith('@');
    const text = isMention ? match : trimUrl(match);
    segments.push(
      { text: body.slice(offset, index) },
      isMention
        ? { text, mention: mentions.find(({ name }) => text === `@${name}`) }
        : { text, url: /^http/i.test(text) ? text : `https://${text}` },
    );
    offset = index + text.length;
  }
  return [...segments, { text: body.slice(offset) }].filter(({ text }) => text);
}

/** Writes src/api/text-limits.ts: the length limits of the text types in the OpenAPI document. */
import { readFileSync, writeFileSync } from 'node:fs';

type TextSchema = { minLength?: number; maxLength?: number };

const document: { components: { schemas: Record<string, TextSchema> } } = JSON.parse(
  readFileSync('server/openapi.json', 'utf8'),
);
const limits = Object.entries(document.components.schemas)
  .filter(([, schema]) => schema.maxLength !== undefined)
  .map(([name, { minLength = 0, maxLength }]) => [name, { minLength, maxLength }]);

writeFileSync(
  'src/api/text-limits.ts',
  `// Generated from server/openapi.json by \`npm run generate\`.
export const textLimits = ${JSON.stringify(Object.fromEntries(limits), null, 2)} as const;
`,
);

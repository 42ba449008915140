import { convertUrlToPath } from './pending-link';

test.each([
  ['countersign://approvals/1', '/approvals/1'],
  ['countersign:///approvals/1?from=mail', '/approvals/1?from=mail'],
  ['exp://127.0.0.1:8081/--/approvals/1', '/approvals/1'],
  ['countersign://', '/'],
])('%s opens %s', (url, path) => {
  expect(convertUrlToPath(url)).toBe(path);
});

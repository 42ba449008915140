import { t } from 'i18next';

test('a right-to-left name is isolated from its sentence', () => {
  expect(t('approvals.trail.created', { actor: 'سارة' })).toBe(
    '\u2068سارة\u2069 asked for approval',
  );
});

test('other values are inserted unchanged', () => {
  expect(t('approvals.from', { name: 'O’Neil & <Sons>' })).toBe('from O’Neil & <Sons>');
});

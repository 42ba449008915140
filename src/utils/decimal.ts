/**
 * Reads a number as people type it, and returns it as "-1234.5", or null.
 *
 * The locale's group separator counts as one only between groups of three digits. Elsewhere it is
 * a decimal separator, since a keypad may offer only that one: "1,5" is never 15.
 */
export function parseDecimal(text: string, decimalSeparator: string): string | null {
  const groupSeparator = decimalSeparator === ',' ? '.' : ',';
  const compactText = text.replace(/[\s'’]/g, '');
  const groupedPattern = new RegExp(
    `^-?[1-9]\\d{0,2}([${groupSeparator}]\\d{3})+([${decimalSeparator}]\\d*)?$`,
  );
  const ungroupedText = groupedPattern.test(compactText)
    ? compactText.replaceAll(groupSeparator, '')
    : compactText;
  const decimal = ungroupedText.replace(',', '.');
  return /^-?(\d+\.?\d*|\.\d+)$/.test(decimal) ? decimal : null;
}

/** Digits in groups of three with one kind of separator: "8,192", "1.048.576". */
const GROUPED_INTEGER = /^-?[1-9]\d{0,2}([.,])\d{3}(\1\d{3})*$/;
/** Grouped digits, then the other separator and a fraction: "1,234.5", "1.234,5". */
const GROUPED_DECIMAL = /^-?[1-9]\d{0,2}((,\d{3})+\.|(\.\d{3})+,)\d*$/;
const UNGROUPED_NUMBER = /^-?(\d+([.,]\d*)?|[.,]\d+)$/;

/**
 * Parses a typed or pasted number. Returns `null` for blank text and `NaN` for any other text that
 * is not a number. "1,250" is ambiguous: it is 1250 when `isInteger` is true, and 1.25 otherwise.
 */
export function parseNumberInput(
  text: string,
  { isInteger }: { isInteger: boolean }
): number | null {
  // NFKC converts full-width digits and punctuation, but not the ideographic full stop.
  const digits = text
    .normalize('NFKC')
    .replaceAll('。', '.')
    .replace(/[\s'’]/g, '');
  if (digits === '') return null;

  const isUngrouped = UNGROUPED_NUMBER.test(digits);
  if (GROUPED_INTEGER.test(digits) && (isInteger || !isUngrouped)) {
    return Number(digits.replace(/[.,]/g, ''));
  }
  if (!isUngrouped && !GROUPED_DECIMAL.test(digits)) return NaN;
  const withoutGrouping = digits.replace(/[.,](?=\d{3}[.,])/g, '');
  return Number(withoutGrouping.replace(',', '.'));
}

/** Formats ascending `pageNumbers` as, for example, "2, 5–7". */
export function formatPageRanges(pageNumbers: readonly number[]): string {
  const ranges: { first: number; last: number }[] = [];
  for (const pageNumber of pageNumbers) {
    const range = ranges.at(-1);
    if (range?.last === pageNumber - 1) range.last = pageNumber;
    else ranges.push({ first: pageNumber, last: pageNumber });
  }
  return ranges.map(({ first, last }) => (first === last ? first : `${first}–${last}`)).join(', ');
}

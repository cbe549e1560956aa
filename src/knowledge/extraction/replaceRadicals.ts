const radicalPattern = /[\u2e80-\u2fdf]/g;

// Radicals that NFKC leaves unchanged, and at the same index the ideograph that each one resembles.
const SUPPLEMENT_RADICALS =
  '⺠⺰⻁⻄⻅⻆⻈⻉⻋⻐⻑⻓⻔⻘⻙⻚⻛⻜⻝⻠⻢⻣⻤⻥⻦⻧⻨⻩⻪⻫⻬⻭⻮⻯⻰⻲';
const EQUIVALENT_IDEOGRAPHS =
  '民纟虎西见角讠贝车钅長长门青韦页风飞食饣马骨鬼鱼鸟卤麦黄黾斉齐歯齿竜龙亀';

/**
 * Some fonts share one glyph between an ideograph and a radical, and their PDFs report the radical.
 * The text looks right but does not match a search for the ideograph.
 */
export function replaceRadicals(text: string): string {
  return text.replace(
    radicalPattern,
    radical =>
      EQUIVALENT_IDEOGRAPHS[SUPPLEMENT_RADICALS.indexOf(radical)] ?? radical.normalize('NFKC')
  );
}

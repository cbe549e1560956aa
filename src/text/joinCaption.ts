/** Joins the parts that are present with a middle dot: "412 KB · 38 passages". */
export function joinCaption(parts: readonly (string | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}

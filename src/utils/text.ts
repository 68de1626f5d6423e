/** Joins the non-empty strings of `parts`, such as "Mira Shah · 4.2 km". */
export function joinParts(parts: (string | false | null | undefined)[], separator = ' · '): string {
  return parts.filter(Boolean).join(separator);
}

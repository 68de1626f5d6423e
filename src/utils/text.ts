/** Joins the non-empty strings of `parts`, such as "Mira Shah · 4.2 km". */
export function joinParts(parts: (string | false | null | undefined)[], separator = ' · '): string {
  return parts.filter(Boolean).join(separator);
}

/** For an excerpt, where a blank line would use up one of its few lines. */
export function removeBlankLines(text: string): string {
  return text.replace(/\n\s*\n/g, '\n');
}

/** Removes case and accents, for comparing `text` with what a person types. */
export function foldText(text: string): string {
  return text.normalize('NFD').replace(/\p{M}/gu, '').toLowerCase();
}

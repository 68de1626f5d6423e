export interface TextSegment {
  text: string;
  isLink: boolean;
}

// Letters and digits of any script, and the ASCII punctuation of URLs. An emoji ends a link.
const URL_PATTERN = /\bhttps?:\/\/[\p{L}\p{M}\p{N}\-._~:/?#[\]@!$&'()*+,;=%]+/giu;

// A user name, as in "https://bank.example@other.example", would disguise the host.
const HOST_PATTERN = /^https?:\/\/[\p{L}\p{N}][^/?#@]*([/?#]|$)/iu;

const SENTENCE_PUNCTUATION = ".,;:!?'*([";
const OPENING_BRACKETS: Record<string, string> = { ')': '(', ']': '[' };

/** A closing bracket belongs to `url` only if `url` also opens it. */
function endsWithPunctuation(url: string): boolean {
  const lastCharacter = url.slice(-1);
  const openingBracket = OPENING_BRACKETS[lastCharacter];
  if (!openingBracket) return SENTENCE_PUNCTUATION.includes(lastCharacter);
  return url.split(lastCharacter).length > url.split(openingBracket).length;
}

function trimPunctuation(match: string): string {
  let url = match;
  while (endsWithPunctuation(url)) url = url.slice(0, -1);
  return url;
}

/** Splits `text` at its http and https URLs. The segments' texts add up to `text`. */
export function splitTextLinks(text: string): TextSegment[] {
  const segments: TextSegment[] = [];
  let endIndex = 0;
  for (const match of text.matchAll(URL_PATTERN)) {
    const url = trimPunctuation(match[0]);
    if (!HOST_PATTERN.test(url)) continue;
    segments.push(
      { text: text.slice(endIndex, match.index), isLink: false },
      { text: url, isLink: true },
    );
    endIndex = match.index + url.length;
  }
  segments.push({ text: text.slice(endIndex), isLink: false });
  return segments.filter(segment => segment.text !== '');
}

import { YOGA_STYLE_LABELS, type TeacherSuggestion } from '@unfurl/contract';

/** "Teaches Yin nearby" or "Teaches Hatha in Lisbon". It names a favourite style if one matches. */
export function formatSuggestionReason({
  teacher,
  nearby,
  matchedStyles,
}: TeacherSuggestion): string {
  const style = [...matchedStyles, ...teacher.styles].find(candidate => candidate !== 'other');
  const location = nearby ? 'nearby' : `in ${teacher.primaryCity}`;
  return `Teaches ${style ? YOGA_STYLE_LABELS[style] : 'yoga'} ${location}`;
}

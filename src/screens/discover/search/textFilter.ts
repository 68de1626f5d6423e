import { EVENT_TYPES, YOGA_STYLE_LABELS, YOGA_STYLES } from '@unfurl/contract';
import { joinParts } from '../../../utils/text';
import type { WideningOption } from './widening';

const MIN_WORD_LENGTH = 3;

/** Only this many letters are compared, so "vinyassa" and "retreats" match too. */
const STEM_LENGTH = 5;

function findNamedValue<Value extends string>(
  values: readonly Value[],
  text: string,
): Value | undefined {
  const stems = text
    .toLowerCase()
    .split(/\s+/)
    .filter(word => word.length >= MIN_WORD_LENGTH)
    .map(word => word.slice(0, STEM_LENGTH));
  return values.find(value => value !== 'other' && stems.some(stem => value.startsWith(stem)));
}

/**
 * Search text matches only names and titles. When `text` names a style or an event type, this
 * returns the change that replaces it with those filters.
 */
export function findTextFilter(text: string): WideningOption | undefined {
  const style = findNamedValue(YOGA_STYLES, text);
  const type = findNamedValue(EVENT_TYPES, text);
  if (!style && !type) return undefined;

  const pluralType = type && (type === 'class' ? 'classes' : `${type}s`);
  return {
    label: joinParts(['Show all', style && YOGA_STYLE_LABELS[style], pluralType], ' '),
    changes: { text: '', ...(style && { styles: [style] }), ...(type && { types: [type] }) },
  };
}

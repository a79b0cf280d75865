import pluralize from 'pluralize';
import { normalizeLabel } from '../text/labels';

// The singular is also the food's label, so it has to be a word that people use.
pluralize.addUncountableRule(/ous$/i);
pluralize.addUncountableRule(
  /\b(chips|crisps|fries|greens|grits|leftovers|molasses|nachos|oats)$/i,
);
pluralize.addSingularRule(
  /(blondie|brioche|brownie|cookie|ganache|mousse|quiche|toastie|veggie)s$/i,
  '$1',
);
pluralize.addSingularRule(/\b(chill?i)e?s$/i, '$1');

/** Returns the key under which the spellings, the singular and the plural of a food are equal. */
export function normalizeFoodName(name: string): string {
  const label = normalizeLabel(name);
  // The library also knows Latin plurals, and would turn "pavlova" into "pavlovum".
  return (label.endsWith('s') && pluralize.singular(label)) || label;
}

import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';

/** Characters that are equal in a search, although case conversion does not map one to another. */
const EQUIVALENT_CHARACTERS = ['σςΣ', 'iIıİ', 'ßẞ', "'’"];

function createCharacterPattern(character: string): string {
  const variants = new Set([
    character,
    ...[character.toLowerCase(), character.toUpperCase()].filter(
      (variant) => [...variant].length === 1,
    ),
    ...(EQUIVALENT_CHARACTERS.find((group) => group.includes(character)) ?? ''),
  ]);
  // Inside brackets GLOB's wildcards are literal.
  const needsBrackets = variants.size > 1 || '*?['.includes(character);
  return needsBrackets ? `[${[...variants].join('')}]` : character;
}

/**
 * True if value contains text in any letter case. SQLite's LIKE and lower() fold ASCII only, so
 * each letter becomes a GLOB set of its cases: "é" is `[éÉ]`.
 */
export function containsText(value: SQLWrapper, text: string): SQL {
  return sql`${value} glob ${`*${[...text].map(createCharacterPattern).join('')}*`}`;
}

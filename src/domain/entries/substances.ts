export const SUBSTANCE_KINDS = ['caffeine', 'alcohol', 'nicotine', 'cannabis', 'other'] as const;
export type SubstanceKind = (typeof SUBSTANCE_KINDS)[number];

export const SUBSTANCE_UNITS = ['mg', 'drink', 'cup', 'g', 'other'] as const;
export type SubstanceUnit = (typeof SUBSTANCE_UNITS)[number];

/** The units that fit each kind; the first is the default. */
export const UNITS_BY_SUBSTANCE_KIND: Record<SubstanceKind, [SubstanceUnit, ...SubstanceUnit[]]> = {
  caffeine: ['cup', 'mg'],
  alcohol: ['drink'],
  nicotine: ['other', 'mg'],
  cannabis: ['g', 'mg', 'other'],
  other: ['other', 'mg', 'g'],
};

export const CAFFEINE_MG_PER_CUP = 95;
export const MAX_CAFFEINE_MG = 2000;

export function convertToCaffeineMg(dose: { amount: number; unit: SubstanceUnit }): number {
  return dose.unit === 'cup' ? dose.amount * CAFFEINE_MG_PER_CUP : dose.amount;
}

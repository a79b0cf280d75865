import type { DetailsOf } from '../entries/entry';
import {
  UNITS_BY_SUBSTANCE_KIND,
  type SubstanceKind,
  type SubstanceUnit,
} from '../entries/substances';
import { deduplicateLabels } from '../text/labels';

export type Dose = Pick<DetailsOf<'substance'>, 'kind' | 'name' | 'amount' | 'unit'>;

/** The caffeine figures are typical of one shot, cup or can. */
const PRESETS: Dose[] = [
  { kind: 'caffeine', name: 'Coffee', amount: 1, unit: 'cup' },
  { kind: 'caffeine', name: 'Espresso', amount: 63, unit: 'mg' },
  { kind: 'caffeine', name: 'Tea', amount: 47, unit: 'mg' },
  { kind: 'caffeine', name: 'Cola', amount: 34, unit: 'mg' },
  { kind: 'caffeine', name: 'Energy drink', amount: 80, unit: 'mg' },
  { kind: 'alcohol', name: 'Beer', amount: 1, unit: 'drink' },
  { kind: 'alcohol', name: 'Wine', amount: 1, unit: 'drink' },
  { kind: 'alcohol', name: 'Spirits', amount: 1, unit: 'drink' },
];

const MAX_PRESET_COUNT = 12;
const AMOUNT_STEPS: Record<SubstanceUnit, number> = { mg: 5, g: 0.1, cup: 1, drink: 1, other: 1 };

/** Returns the built-in doses of a kind, then the last dose of each name in recentDoses. */
export function listDosePresets(kind: SubstanceKind, recentDoses: readonly Dose[]): Dose[] {
  const doses = [...PRESETS, ...recentDoses].filter((dose) => dose.kind === kind);
  return deduplicateLabels(doses.map((dose) => dose.name))
    .slice(0, MAX_PRESET_COUNT)
    .flatMap((name) => doses.find((dose) => dose.name.trim() === name) ?? []);
}

/** Returns the user's last dose of a kind, or else its first preset. */
export function getDefaultDose(kind: SubstanceKind, recentDoses: readonly Dose[]): Dose {
  const lastDose = [...recentDoses, ...PRESETS].find((dose) => dose.kind === kind);
  return lastDose ?? { kind, name: '', amount: 1, unit: UNITS_BY_SUBSTANCE_KIND[kind][0] };
}

/** A preset steps by whole servings, so that two espressos are one tap. */
export function getAmountStep({ name, unit }: Pick<Dose, 'name' | 'unit'>): number {
  const preset = PRESETS.find((dose) => dose.name === name && dose.unit === unit);
  return preset?.amount ?? AMOUNT_STEPS[unit];
}

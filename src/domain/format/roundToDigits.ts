export function roundToDigits(value: number, fractionDigits: number): number {
  return Number(value.toFixed(fractionDigits));
}

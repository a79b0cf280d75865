import { ACCURACY_CASES, runAccuracyCase } from '../../../bench/patterns/accuracyCases';

// The benchmark has the precision to check the targets. This sample only catches a gross regression.
describe('accuracy', () => {
  const quickCases = ACCURACY_CASES.filter(({ name }) => /90 days|shared/.test(name));
  test.each(quickCases)('$name', (accuracyCase) => {
    const score = runAccuracyCase(accuracyCase, 1, 30);
    expect(score).toBeGreaterThanOrEqual(0.75 * (accuracyCase.min ?? 0));
    expect(score).toBeLessThanOrEqual(2 * (accuracyCase.max ?? 1));
  });
});

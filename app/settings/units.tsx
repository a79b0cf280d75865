import type { ReactNode } from 'react';
import { Footnote } from '../../src/components/settings/Footnote';
import { UnitChoice } from '../../src/components/settings/UnitChoice';
import { Screen, StackHeader } from '../../src/components/ui';
import { unitsSchema } from '../../src/domain/units/units';

export default function UnitsRoute(): ReactNode {
  return (
    <Screen testID="units" header={<StackHeader title="Units" />}>
      {unitsSchema.keyof().options.map((quantity) => (
        <UnitChoice key={quantity} quantity={quantity} />
      ))}
      <Footnote>Units change only how values are shown. Your entries stay as they are.</Footnote>
    </Screen>
  );
}

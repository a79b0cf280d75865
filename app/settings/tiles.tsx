import type { ReactNode } from 'react';
import { Footnote } from '../../src/components/settings/Footnote';
import { TileToggles } from '../../src/components/settings/TileToggles';
import { Screen, StackHeader } from '../../src/components/ui';

export default function TilesRoute(): ReactNode {
  return (
    <Screen testID="tiles" header={<StackHeader title="Today's tiles" />}>
      <TileToggles />
      <Footnote>Hiding a tile deletes nothing. Its entries stay in History and Trends.</Footnote>
    </Screen>
  );
}

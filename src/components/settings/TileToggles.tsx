import type { ReactNode } from 'react';
import { DIMENSION_LABELS, type Dimension } from '../../domain/dimensions';
import { useSetting, useUpdateSettings } from '../../hooks/useSettings';
import { useTileChoices } from '../../hooks/useTileChoices';
import { DimensionIcon, ListGroup, ToggleRow } from '../ui';

export function TileToggles(): ReactNode {
  const updateSettings = useUpdateSettings();
  const hiddenTiles = useSetting('hiddenTiles');
  const { availableTiles, shownTiles } = useTileChoices();

  const setTileShown = (tile: Dimension, isShown: boolean): void => {
    const otherHiddenTiles = hiddenTiles.filter((hiddenTile) => hiddenTile !== tile);
    void updateSettings({ hiddenTiles: isShown ? otherHiddenTiles : [...otherHiddenTiles, tile] });
  };

  return (
    <ListGroup>
      {availableTiles.map((tile) => {
        const isShown = shownTiles.includes(tile);
        const isLastShown = isShown && shownTiles.length === 1;
        return (
          <ToggleRow
            key={tile}
            leading={<DimensionIcon dimension={tile} />}
            title={DIMENSION_LABELS[tile].plural}
            subtitle={isLastShown ? 'Today needs at least one tile' : undefined}
            isOn={isShown}
            isDisabled={isLastShown}
            onChange={(isOn) => setTileShown(tile, isOn)}
            testID={`tiles.${tile}`}
          />
        );
      })}
    </ListGroup>
  );
}

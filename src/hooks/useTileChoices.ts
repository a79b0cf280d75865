import { DIMENSIONS, type Dimension } from '../domain/dimensions';
import { useSetting } from './useSettings';

/** Returns the tiles that Today can show with the current settings, and those that it does. */
export function useTileChoices(): { availableTiles: Dimension[]; shownTiles: Dimension[] } {
  const hiddenTiles = useSetting('hiddenTiles');
  const isCycleEnabled = useSetting('cycleEnabled');
  const availableTiles = DIMENSIONS.filter((tile) => tile !== 'cycle' || isCycleEnabled);
  const shownTiles = availableTiles.filter((tile) => !hiddenTiles.includes(tile));
  return { availableTiles, shownTiles };
}

import type { Settings } from '../../src/domain/settings';
import type { SystemTheme } from '../../src/services/systemTheme';

export class FakeSystemTheme implements SystemTheme {
  appearance: Settings['appearance'] = 'system';

  applyAppearance = (appearance: Settings['appearance']): void => {
    this.appearance = appearance;
  };
}

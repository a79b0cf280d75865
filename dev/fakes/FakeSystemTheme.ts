import type { AppliedTheme, SystemTheme } from '../../src/services/systemTheme';

export class FakeSystemTheme implements SystemTheme {
  appliedTheme: AppliedTheme | null = null;

  applyTheme = (theme: AppliedTheme): void => {
    this.appliedTheme = theme;
  };
}

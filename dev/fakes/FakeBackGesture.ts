import type { BackGesture } from '../../src/services/backGesture';

export class FakeBackGesture implements BackGesture {
  private handlers: (() => void)[] = [];

  addHandler = (handleBack: () => void): (() => void) => {
    this.handlers.push(handleBack);
    return () => {
      this.handlers = this.handlers.filter((handler) => handler !== handleBack);
    };
  };

  performGesture = (): void => this.handlers.at(-1)?.();
}

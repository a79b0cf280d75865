import { createStore } from '../../src/domain/createStore';
import type { AuthenticationResult, DeviceLock } from '../../src/services/deviceLock';

/** Answers every prompt at once with `result`. */
export class FakeDeviceLock implements DeviceLock {
  readonly result = createStore<AuthenticationResult>('success');
  promptCount = 0;
  isScreenCaptureBlocked = false;

  authenticate = async (): Promise<AuthenticationResult> => {
    this.promptCount += 1;
    return this.result.getValue();
  };

  setScreenCaptureBlocked = async (isBlocked: boolean): Promise<void> => {
    this.isScreenCaptureBlocked = isBlocked;
  };
}

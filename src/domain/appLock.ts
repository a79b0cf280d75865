const RELOCK_DELAY_MS = 60_000;

/**
 * `covered` hides the content from the moment the app leaves the foreground, so that no frame of
 * it is drawn on resume before the lock has decided.
 */
export type LockState =
  { status: 'unlocked' } | { status: 'covered'; coveredAtMs: number } | { status: 'locked' };

export function coverOnPause(state: LockState, nowMs: number): LockState {
  return state.status === 'unlocked' ? { status: 'covered', coveredAtMs: nowMs } : state;
}

/** A clock that was set back locks too, since the time in the background is then unknown. */
export function resolveOnResume(state: LockState, nowMs: number): LockState {
  if (state.status !== 'covered') return state;
  const elapsedMs = nowMs - state.coveredAtMs;
  return { status: elapsedMs >= 0 && elapsedMs < RELOCK_DELAY_MS ? 'unlocked' : 'locked' };
}

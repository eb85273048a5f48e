import {
  type ClockReading,
  createPlayerState,
  getNextTickAt,
  type Phase,
  type PlayerEvent,
  type PlayerState,
  reducePlayer,
} from '@plinth/domain';
import { createStore, type StoreApi } from 'zustand/vanilla';

export interface PlayerRunner {
  store: StoreApi<PlayerState>;
  /** Applies an event at the current time. The first call starts the timer. */
  dispatchEvent: (type: PlayerEvent['type']) => void;
  stopTimer: () => void;
}

function readClocks(): ClockReading {
  return { monotonicMs: performance.now(), epochMs: Date.now() };
}

/** Drives the reducer with one timer, aimed at an absolute deadline so that delays never add up. */
export function createPlayerRunner(phases: Phase[]): PlayerRunner {
  const store = createStore(() => createPlayerState(phases, readClocks()));
  let timeoutId: ReturnType<typeof setTimeout> | undefined;

  const stopTimer = () => clearTimeout(timeoutId);

  function scheduleTick() {
    stopTimer();
    const state = store.getState();
    if (state.status !== 'running') return;

    const delayMs = getNextTickAt(state) - performance.now();
    // A timer can fire early, so the deadline is checked again before each tick.
    if (delayMs > 0) timeoutId = setTimeout(scheduleTick, Math.ceil(delayMs));
    else dispatchEvent('tick');
  }

  function dispatchEvent(type: PlayerEvent['type']) {
    store.setState((state) => reducePlayer(state, { type, at: readClocks() }));
    scheduleTick();
  }

  return { store, dispatchEvent, stopTimer };
}

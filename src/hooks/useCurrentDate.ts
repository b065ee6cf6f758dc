import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import { toLocalDate } from '@/lib/dates';
import type { LocalDate } from '@/lib/types';

const MILLISECONDS_PER_MINUTE = 60_000;

/** Calls `onChange` on resume and at the start of each minute, which also covers a clock change. */
function subscribeToClock(onChange: () => void): () => void {
  let timer: ReturnType<typeof setTimeout>;

  function scheduleTick(): void {
    const delayMs = MILLISECONDS_PER_MINUTE - (Date.now() % MILLISECONDS_PER_MINUTE);
    timer = setTimeout(() => {
      scheduleTick();
      onChange();
    }, delayMs);
  }

  scheduleTick();
  const subscription = AppState.addEventListener('change', onChange);

  return () => {
    clearTimeout(timer);
    subscription.remove();
  };
}

/** Returns today's local date and renders again when it changes. */
export function useCurrentDate(): LocalDate {
  return useSyncExternalStore(subscribeToClock, () => toLocalDate(new Date()));
}

import { atom } from 'jotai/vanilla';
import type { Cancel } from '@/core/clock';
import type { Basics } from '../basics';
import { createCardAtom, type CardSources } from './card-atom';
import type { LiveActivity, LockScreenPlatform, RideCard } from './platform';

type Dependencies = Pick<Basics, 'store' | 'clock' | 'appActiveAtom'> & CardSources;

const MIN_UPDATE_INTERVAL_MS = 5000;
/** After a kill, the card must stop showing "Recording". */
const STALE_TIMEOUT_MS = 120_000;
/** While recording, an unchanged card is sent again so that it does not become stale. */
const KEEPALIVE_INTERVAL_MS = 60_000;

export async function createLockScreenService(
  dependencies: Dependencies & LockScreenPlatform,
): Promise<void> {
  const { store, recorder, liveActivity } = dependencies;
  if (!liveActivity) return;
  const isRidingAtom = atom((get) => get(recorder.stateAtom) !== 'idle');
  let stopUpdates: Cancel | undefined;

  const syncWithRide = () => {
    stopUpdates?.();
    if (store.get(isRidingAtom)) stopUpdates = startUpdates(dependencies, liveActivity);
    else liveActivity.removeCard().catch(() => undefined);
  };
  store.sub(isRidingAtom, syncWithRide);
  syncWithRide();
}

function startUpdates(dependencies: Dependencies, liveActivity: LiveActivity): Cancel {
  const { store, clock, appActiveAtom } = dependencies;
  const cardAtom = createCardAtom(dependencies);
  let lastSentJson: string | undefined;
  let lastSentAtMs = -Infinity;
  let cancelTimer: Cancel | undefined;

  function sendCard(card: RideCard) {
    lastSentJson = JSON.stringify(card);
    lastSentAtMs = clock.steadyMs();
    const staleAt = card.paused ? undefined : new Date(clock.nowMs() + STALE_TIMEOUT_MS);
    const canStart = store.get(appActiveAtom);
    // showCard rejects if the rider has disabled Live Activities, which needs no message.
    liveActivity.showCard(card, { staleAt, canStart }).catch(() => undefined);
  }

  function getTimeUntilDueMs(card: RideCard): number {
    const elapsedMs = clock.steadyMs() - lastSentAtMs;
    if (JSON.stringify(card) !== lastSentJson) return MIN_UPDATE_INTERVAL_MS - elapsedMs;
    return card.paused ? Infinity : KEEPALIVE_INTERVAL_MS - elapsedMs;
  }

  function updateCard() {
    cancelTimer?.();
    const card = store.get(cardAtom);
    if (!card) return;
    if (getTimeUntilDueMs(card) <= 0) sendCard(card);

    const delayMs = getTimeUntilDueMs(card);
    if (delayMs === Infinity) return;
    // While recording, the margin lets a GPS fix trigger the update, which saves a wake-up.
    const marginMs = card.paused ? 0 : MIN_UPDATE_INTERVAL_MS;
    cancelTimer = clock.after(delayMs + marginMs, updateCard);
  }

  /** The activity may have been dismissed or ended, and can be started only in the foreground. */
  function resendCard() {
    if (!store.get(appActiveAtom)) return;
    lastSentJson = undefined;
    updateCard();
  }

  const unsubscribeFromCard = store.sub(cardAtom, updateCard);
  const unsubscribeFromAppState = store.sub(appActiveAtom, resendCard);
  updateCard();
  return () => {
    unsubscribeFromCard();
    unsubscribeFromAppState();
    cancelTimer?.();
  };
}

import type { Clock } from '@/core/clock';
import type { PhonePayload } from '@/core/watch/protocol';
import type { WatchLink } from './platform';

export type Channel = ReturnType<typeof createChannel>;

/** Adds a sequence number to the phone's messages. Each method returns the `seq` it used. */
export function createChannel(link: WatchLink, clock: Clock) {
  let seq = 0;

  const withSeq = (deliver: (json: string) => void) => (payload: PhonePayload) => {
    // Deriving `seq` from the wall clock keeps it increasing across launches without storage.
    seq = Math.max(seq + 1, clock.nowMs());
    deliver(JSON.stringify({ ...payload, seq }));
    return seq;
  };

  return { send: withSeq(link.send), updateContext: withSeq(link.updateContext) };
}

import type { Clock } from '@/core/clock';
import type { PhoneNews } from '@/core/watch/protocol';
import type { WatchLink } from './platform';

export type Channel = ReturnType<typeof createChannel>;

/** Numbers the phone's messages. Each method gives the number that it used. */
export function createChannel(link: WatchLink, clock: Clock) {
  let seq = 0;

  const numbered = (deliver: (json: string) => void) => (news: PhoneNews) => {
    // Following the clock keeps the numbers rising from one launch to the next, with nothing stored.
    seq = Math.max(seq + 1, clock.nowMs());
    deliver(JSON.stringify({ ...news, seq }));
    return seq;
  };

  return { send: numbered(link.send), post: numbered(link.post) };
}

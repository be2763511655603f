import type * as Speech from 'expo-speech';
import type { Clock } from '@/core/clock';
import type { Speaker } from '@/features/voice/platform';

export type SpeechLibrary = Pick<typeof Speech, 'speak' | 'stop'>;

/** modules/voice-session. While active, it ducks other audio and permits speech on a locked iPhone. */
export interface VoiceSession {
  activate(): Promise<void>;
  deactivate(): Promise<void>;
}

/** expo-speech emits no error event on iOS, so an interrupted phrase may never complete. */
const PHRASE_TIMEOUT_MS = 20_000;

const ignoreError = () => undefined;

export function createSpeaker(
  speech: SpeechLibrary,
  session: VoiceSession | null,
  clock: Clock,
): Speaker {
  let queue: string[] = [];
  let isDraining = false;
  const interruptPhrase = () => speech.stop().catch(ignoreError);

  function speakPhrase(text: string): Promise<void> {
    return new Promise((resolve) => {
      const cancelTimeout = clock.after(PHRASE_TIMEOUT_MS, () => resolve(interruptPhrase()));
      function onEnd() {
        cancelTimeout();
        resolve();
      }
      speech.speak(text, { language: 'en', onDone: onEnd, onStopped: onEnd, onError: onEnd });
    });
  }

  async function drainQueue() {
    if (isDraining || queue.length === 0) return;
    isDraining = true;
    try {
      await session?.activate();
      while (queue.length > 0) await speakPhrase(queue.shift()!);
    } catch {
      // Activation fails during a phone call, and the phrases are outdated when it ends.
      queue = [];
    }
    await session?.deactivate().catch(ignoreError);
    isDraining = false;
    // A phrase may have been enqueued during deactivation.
    void drainQueue();
  }

  return {
    enqueuePhrase(text) {
      queue.push(text);
      void drainQueue();
    },
    stopSpeech() {
      queue = [];
      void interruptPhrase();
    },
  };
}

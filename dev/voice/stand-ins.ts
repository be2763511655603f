import type { VoicePlatform } from '@/features/voice/platform';
import { createSpeaker, type SpeechLibrary, type VoiceSession } from '@/platform/voice/speaker';
import { createKnob } from '../memory';
import type { World } from '../world';

const MS_PER_CHARACTER = 70;

/**
 * expo-speech as it behaves on iOS: a locked phone is audible only with an active session, and a
 * phrase that a phone call interrupts invokes no callback.
 */
export function createVoiceStandIns(world: World) {
  const spokenPhrases = createKnob<string[]>([]);
  const sessionActive = createKnob(false);
  const inCall = createKnob(false);
  let interruptPhrase: (() => void) | undefined;

  const session: VoiceSession = {
    async activate() {
      if (inCall.get()) throw new Error('Session activation failed');
      sessionActive.set(true);
    },
    deactivate: async () => sessionActive.set(false),
  };

  const speech: SpeechLibrary = {
    speak(text, { onDone, onStopped } = {}) {
      const isAudible = sessionActive.get() || world.appActive.get();
      if (isAudible) spokenPhrases.set([...spokenPhrases.get(), text]);
      const cancelTimer = world.clock.after(text.length * MS_PER_CHARACTER, () => {
        interruptPhrase = undefined;
        if (!inCall.get()) onDone?.();
      });
      interruptPhrase = () => {
        cancelTimer();
        onStopped?.();
      };
    },
    stop: async () => interruptPhrase?.(),
  };

  const platform: VoicePlatform = { speaker: createSpeaker(speech, session, world.clock) };
  return { platform, spokenPhrases, sessionActive, inCall };
}

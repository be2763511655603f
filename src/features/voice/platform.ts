export interface Speaker {
  /** Appends `text` to the speech queue. It is discarded if audio is unavailable, as in a call. */
  enqueuePhrase(text: string): void;
  /** Interrupts the current phrase and clears the queue. */
  stopSpeech(): void;
}

export interface VoicePlatform {
  speaker: Speaker;
}

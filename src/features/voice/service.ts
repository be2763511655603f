import { atom } from 'jotai/vanilla';
import type { Basics } from '../basics';
import type { GuidanceService } from '../guidance/service';
import type { Recorder } from '../recording/recorder';
import { formatClimbPhrase, formatSegmentPhrase } from './phrases';
import type { VoicePlatform } from './platform';

interface Dependencies extends VoicePlatform, Pick<Basics, 'store' | 'settings'> {
  recorder: Pick<Recorder, 'events'>;
  guidance: Pick<GuidanceService, 'events'>;
}

export async function createVoiceService(dependencies: Dependencies): Promise<void> {
  const { store, settings, speaker, recorder, guidance } = dependencies;
  const enabledAtom = atom((get) => get(settings.atom).voice);
  const getUnits = () => store.get(settings.atom).units;

  function announcePhrase(text: string) {
    if (store.get(enabledAtom)) speaker.enqueuePhrase(text);
  }

  store.sub(enabledAtom, () => {
    // The confirmation lets the rider check the volume before the ride.
    if (store.get(enabledAtom)) speaker.enqueuePhrase('Voice is on.');
    else speaker.stopSpeech();
  });
  recorder.events.on('split', (segment) =>
    announcePhrase(formatSegmentPhrase(segment, getUnits())),
  );
  guidance.events.on('climbStarted', (climb) =>
    announcePhrase(formatClimbPhrase(climb, getUnits())),
  );
  guidance.events.on('offRoute', () => announcePhrase('Off route.'));
  guidance.events.on('backOnRoute', () => announcePhrase('Back on route.'));
}

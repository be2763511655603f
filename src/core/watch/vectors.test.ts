import { expect, test } from 'vitest';
import { createInitialSetup } from '@dev/watch/preferences';
import initialSetup from '@test/watch/initial-setup.json';
import vectors from '@test/watch/vectors.json';
import { createRideEngine } from '../engine/engine';
import { readSlot } from '../fields/reading';
import { emptySample } from '../ride/log';
import { defaultSettings } from '../settings';

// test/watch/CoreTests/VectorTests.swift runs the same fixtures against the watch's code.

/** The same literal as in VectorTests.swift, so that both sides get identical coordinates. */
const METRES_PER_DEGREE = 111_194.93;

/** Rides north from latitude 0 at an altitude of 500 m, with one sample a second. */
function replaySteps(steps, settings) {
  const engine = createRideEngine();
  engine.apply({ kind: 'settings', tMs: 0, settings });
  let tMs = 0;
  let northM = 0;
  let altM = 500;

  function applySample({ speedMps, gps, bpm = null, hAccM = 5, errorEastM = 0 }) {
    const fix = {
      lat: northM / METRES_PER_DEGREE,
      lon: errorEastM / METRES_PER_DEGREE,
      hAccM,
      altM: gps === 'noAltitude' ? null : altM,
      vAccM: 3,
      speedMps: gps === 'noSpeed' ? null : speedMps,
    };
    engine.apply({ ...emptySample(tMs), hr: bpm, fix: gps === 'lost' ? null : fix });
  }

  applySample(steps[0]);
  for (const step of steps) {
    if (step.action) engine.apply({ kind: step.action, tMs });
    if (step.action === 'resume') {
      tMs += 1;
      applySample(step);
    }
    for (let second = 0; second < step.durationS; second++) {
      tMs += 1000;
      northM += step.speedMps;
      altM += step.climbMps ?? 0;
      applySample(step);
    }
  }
  return engine.snapshot();
}

test.each(vectors)('$name', ({ units = 'metric', autoSegment, steps, expected }) => {
  const settings = { ...defaultSettings(units), ...(autoSegment && { autoSegment }) };
  const live = replaySteps(steps, settings);

  const actual = Object.keys(expected).map((slotKey) => {
    const [fieldType, scope] = slotKey.split('.');
    const { text, unit } = readSlot({ fieldType, scope }, { live, settings });
    return [slotKey, `${text} ${unit}`.trim()];
  });
  expect(Object.fromEntries(actual)).toEqual(expected);
});

test("the watch's initial setup matches the phone's defaults", () => {
  expect(createInitialSetup()).toEqual(initialSetup);
});

import { expect, test } from 'vitest';
import { createDevice } from '@dev/headless/device';
import { buildLoopLog } from '@test/support/loop-log';

test('the listed duration of a ride with no distance excludes its pauses', async () => {
  const { recorder, rides } = await createDevice().launch();
  const entries = buildLoopLog({ durationS: 600, without: ['gps'] });
  await recorder.importLog({ id: 'ride', startedAt: '2027-05-03T07:00:00.000Z', utcOffsetMin: 0 }, [
    ...entries.filter(({ kind }) => kind !== 'finish'),
    { kind: 'pause', tMs: 600_000 },
    { kind: 'resume', tMs: 900_000 },
    { kind: 'finish', tMs: 901_000 },
  ]);

  expect(await rides.list({ limit: 1 })).toMatchObject([{ elapsedTimeS: 901, durationS: 601 }]);
});

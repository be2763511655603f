import { finishRide, startRide } from '@test/support/rides';
import { launchConnected, MINUTE_MS, uploadOf } from '@test/support/strava';
import { expect, test } from 'vitest';

/** Finishes and uploads a ride with a stale token. Gives the step at which the app was killed. */
async function uploadWithKill(stepsBeforeKill: number): Promise<string | undefined> {
  let stepsLeft = Infinity;
  let killedAt: string | undefined;
  function step(name: string) {
    if (stepsLeft-- !== 0) return false;
    killedAt = name;
    device.kill();
    return true;
  }
  const { device, app, server, wait } = await launchConnected({
    onSql: (sql) => void step(sql.split(' ')[0]!),
    async onRequest(send, url) {
      const name = new URL(url).pathname.replace(/\d{9,}/, 'id');
      if (step(`before ${name}`)) throw new Error('Killed');
      const response = await send();
      step(`after ${name} ${response.status}`);
      return response;
    },
  });
  const id = await startRide(app, 8);
  await device.clock.advance(20_000);
  server.control({ action: 'expireTokens' });

  stepsLeft = stepsBeforeKill;
  void finishRide(app);
  await wait(10_000);
  stepsLeft = Infinity;

  const relaunched = await device.launch();
  if (relaunched.store.get(relaunched.recorder.rideAtom)) await finishRide(relaunched);
  await wait(MINUTE_MS);
  if (killedAt === 'after /relay/refresh 200') {
    // The old refresh token is dead and the new one never arrived: only a new sign-in helps.
    expect((await uploadOf(relaunched, id)).reason).toContain('Connect again');
    await relaunched.strava.upload(id);
    await wait(MINUTE_MS);
  }

  const label = `step ${stepsBeforeKill}: ${killedAt}`;
  expect(server.activities, label).toMatchObject([{ externalId: id }]);
  expect(await uploadOf(relaunched, id), label).toEqual({
    status: 'done',
    activityId: server.activities[0]!.id,
  });
  return killedAt;
}

test('a kill at any statement or request from Finish on leaves exactly one activity', async () => {
  const kills: string[] = [];
  for (let at = await uploadWithKill(0); at; at = await uploadWithKill(kills.length))
    kills.push(at);
  expect(kills).toContain('COMMIT');
  expect(kills.filter((name) => name.includes('/'))).toEqual([
    'before /api/v3/uploads',
    'after /api/v3/uploads 401',
    'before /relay/refresh',
    'after /relay/refresh 200',
    'before /api/v3/uploads',
    'after /api/v3/uploads 201',
    'before /api/v3/uploads/id',
    'after /api/v3/uploads/id 200',
  ]);
});

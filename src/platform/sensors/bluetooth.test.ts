import { createDevice } from '@dev/headless/device';
import { expect, test, vi } from 'vitest';
import { createBluetooth } from './bluetooth';

test.each([
  [30, ['android.permission.ACCESS_FINE_LOCATION']],
  [31, ['android.permission.BLUETOOTH_SCAN', 'android.permission.BLUETOOTH_CONNECT']],
])('Android API level %i requests %j', async (apiLevel, expected) => {
  const { clock, phone } = await createDevice().launch();
  const permissions = { check: vi.fn(), requestMultiple: vi.fn() };
  const android = { apiLevel, permissions };
  await createBluetooth({ manager: phone.sensors.manager, clock, android }).requestPermission();
  expect(permissions.requestMultiple).toHaveBeenCalledWith(expected);
});

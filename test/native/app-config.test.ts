import plist from '@expo/plist';
import { describe, expect, test } from 'vitest';
import { prebuild } from './prebuild';

describe('the iOS project', () => {
  const { read } = prebuild('ios');
  const readPlist = (name: string) => plist.parse(read(`ios/BikeComputer/${name}`));

  test('runs in the background for GPS, sensors and voice, and may show a Live Activity', () => {
    expect(readPlist('Info.plist')).toMatchObject({
      UIBackgroundModes: expect.arrayContaining(['location', 'bluetooth-central', 'audio']),
      NSSupportsLiveActivities: true,
    });
  });

  test.each(['LocationWhenInUse', 'Motion', 'HealthShare', 'HealthUpdate', 'BluetoothAlways'])(
    'says why it asks for %s',
    (permission) => {
      expect(readPlist('Info.plist')[`NS${permission}UsageDescription`]).toMatch(/^Bike Computer /);
    },
  );

  test('may use HealthKit', () => {
    expect(readPlist('BikeComputer.entitlements')['com.apple.developer.healthkit']).toBe(true);
  });
});

describe('the Android project', () => {
  const { read } = prebuild('android');

  test('records from a foreground service, without background location', () => {
    const manifest = read('android/app/src/main/AndroidManifest.xml');
    expect(manifest).toContain('android.permission.FOREGROUND_SERVICE_LOCATION');
    expect(manifest).toContain(
      '<uses-permission android:name="android.permission.ACCESS_FINE_LOCATION"/>',
    );
    expect(manifest).not.toContain('ACCESS_BACKGROUND_LOCATION');
  });

  test('has the default backup rules, which include the database', () => {
    const manifest = read('android/app/src/main/AndroidManifest.xml');
    expect(manifest).toContain('android:allowBackup="true"');
    expect(manifest).not.toMatch(/fullBackupContent|dataExtractionRules/);
  });
});

import { existsSync, readdirSync } from 'node:fs';
import { join } from 'node:path';
import { XcodeProject } from '@bacons/xcode';
import plist from '@expo/plist';
import { beforeAll, expect, test } from 'vitest';
import { APP_ID, prebuild } from './prebuild';

const { folder: projectDirectory, read } = prebuild('ios');
let project;
let phoneTarget;
let watchTarget;

beforeAll(() => {
  project = XcodeProject.open(join(projectDirectory, 'ios/BikeComputer.xcodeproj/project.pbxproj'));
  const { targets } = project.rootObject.props;
  phoneTarget = targets.find(({ props }) => props.name === 'BikeComputer');
  watchTarget = targets.find(({ props }) => props.name === 'BikeComputerWatch');
});

const getBuildSettings = () => watchTarget.getDefaultConfiguration().props.buildSettings;
const readPlist = (setting: string) => plist.parse(read(join('ios', getBuildSettings()[setting])));

/** Xcode compiles every file in the directory of a synchronized group. */
function getSourceDirectory(): string {
  const [group] = watchTarget.props.fileSystemSynchronizedGroups;
  const parentGroup = project.rootObject.props.mainGroup.props.children.find(({ props }) =>
    props.children?.includes(group),
  );
  return join(projectDirectory, 'ios', parentGroup.props.path, group.props.path);
}

test('the watch target is a watchOS companion of the phone app', () => {
  expect(getBuildSettings()).toMatchObject({
    SDKROOT: 'watchos',
    PRODUCT_BUNDLE_IDENTIFIER: `${APP_ID}.watchkitapp`,
    INFOPLIST_KEY_WKCompanionAppBundleIdentifier: APP_ID,
    DEVELOPMENT_TEAM: 'TEAM123456',
  });
});

test('the phone target depends on the watch target', () => {
  const dependencyIds = phoneTarget.props.dependencies.map(({ props }) => props.target.uuid);
  expect(dependencyIds).toContain(watchTarget.uuid);
});

test('the phone app embeds the watch app', () => {
  const embedPhase = phoneTarget.props.buildPhases.find(
    ({ props }) => props.dstPath === '$(CONTENTS_FOLDER_PATH)/Watch',
  );
  const embeddedPaths = embedPhase.props.files.map(({ props }) => props.fileRef.props.path);
  expect(embeddedPaths).toEqual(['BikeComputerWatch.app']);
});

test("the watch target compiles the app and the Swift package's sources", () => {
  const packageFiles = readdirSync('targets/watch/Core').map((name) => join('Core', name));
  expect(readdirSync(getSourceDirectory(), { recursive: true })).toEqual(
    expect.arrayContaining(['App/BikeComputerApp.swift', 'Views/RootView.swift', ...packageFiles]),
  );
});

test('the watch app has an icon', () => {
  const iconName = getBuildSettings().ASSETCATALOG_COMPILER_APPICON_NAME;
  const iconPath = `Assets.xcassets/${iconName}.appiconset/App-Icon-1024x1024@1x.png`;
  expect(existsSync(join(getSourceDirectory(), iconPath))).toBe(true);
});

test('the watch app has the HealthKit entitlement', () => {
  expect(readPlist('CODE_SIGN_ENTITLEMENTS')['com.apple.developer.healthkit']).toBe(true);
});

test('the watch app runs workouts and location in the background', () => {
  expect(readPlist('INFOPLIST_FILE')).toMatchObject({
    WKBackgroundModes: ['workout-processing'],
    UIBackgroundModes: ['location'],
  });
});

test.each(['HealthShare', 'HealthUpdate', 'LocationWhenInUse'])(
  'the watch app has a usage description for %s',
  (permission) => {
    const description = readPlist('INFOPLIST_FILE')[`NS${permission}UsageDescription`];
    expect(description).toMatch(/^Bike Computer /);
  },
);

import { join } from 'node:path';
import { PBXCopyFilesBuildPhase, XcodeProject } from '@bacons/xcode';
import plist from '@expo/plist';
import { expect, test } from 'vitest';
import { APP_ID, prebuild } from './prebuild';

const APP = 'BikeComputer';
const EXTENSION = 'ExpoWidgetsTarget';

const project = prebuild('ios');
const readPlist = (path: string) => plist.parse(project.read(`ios/${path}`));

function getTarget(name: string) {
  const path = join(project.folder, `ios/${APP}.xcodeproj/project.pbxproj`);
  return XcodeProject.open(path).rootObject.props.targets.find(({ props }) => props.name === name)!;
}

test('the extension is a WidgetKit extension that declares a Live Activity', () => {
  expect(readPlist(`${EXTENSION}/Info.plist`).NSExtension).toMatchObject({
    NSExtensionPointIdentifier: 'com.apple.widgetkit-extension',
  });
  expect(project.read(`ios/${EXTENSION}/index.swift`)).toContain('WidgetLiveActivity()');
});

test('the bundle identifier of the extension is prefixed with the app’s', () => {
  const { buildSettings } = getTarget(EXTENSION).getDefaultConfiguration().props;
  expect(buildSettings.PRODUCT_BUNDLE_IDENTIFIER).toBe(`${APP_ID}.widgets`);
});

test('the app embeds the extension', () => {
  const embeddedPaths = getTarget(APP)
    .props.buildPhases.filter((phase) => PBXCopyFilesBuildPhase.is(phase))
    .flatMap((phase) => phase.props.files)
    .map((file) => file.props.fileRef?.props.path);
  expect(embeddedPaths).toContain(`${EXTENSION}.appex`);
});

test.for([APP, EXTENSION])('%s is in the app group that stores the layout', (target) => {
  const entitlements = readPlist(`${target}/${target}.entitlements`);
  expect(entitlements['com.apple.security.application-groups']).toContain(`group.${APP_ID}`);
});

// The JavaScript that the widget extension evaluates: the library's runtime and our layout source.
import '../../node_modules/expo-widgets/bundle';
import { renderRideLayout } from '../../src/platform/lock-screen/ride-layout';

Object.assign(globalThis, { layoutSource: renderRideLayout });

import type { Atom } from 'jotai/vanilla';
import type { Basics } from '../basics';
import type { PagesService } from '../pages/service';
import type { Recorder } from '../recording/recorder';
import type { RideSettingsDeps } from '../recording/ride-settings';
import type { RideLibrary } from '../rides/ride-library';
import type { Channel } from './channel';
import type { PendingReadings } from './pending-readings';
import type { WatchLink, WatchPlatform } from './platform';
import type { Acknowledgements } from './acknowledgements';

export interface WatchDeps extends Basics, WatchPlatform, RideSettingsDeps {
  recorder: Recorder;
  rides: RideLibrary;
  pages: PagesService;
}

/** What the parts of the watch service share. */
export interface WatchContext extends WatchDeps {
  link: WatchLink;
  channel: Channel;
  acknowledgements: Acknowledgements;
  pendingReadings: PendingReadings;
  pairedAtom: Atom<boolean>;
  reachableAtom: Atom<boolean>;
}

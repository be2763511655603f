import type { Atom } from 'jotai/vanilla';
import type { Basics } from '../basics';
import type { PagesService } from '../pages/service';
import type { Recorder } from '../recording/recorder';
import type { RideSettingsDeps } from '../recording/ride-settings';
import type { RideLibrary } from '../rides/ride-library';
import type { Channel } from './channel';
import type { Debts } from './debts';
import type { WatchLink, WatchPlatform } from './platform';
import type { Receipts } from './receipts';

export interface WatchNeeds extends Basics, WatchPlatform, RideSettingsDeps {
  recorder: Recorder;
  rides: RideLibrary;
  pages: PagesService;
}

/** What the parts of the watch service share. */
export interface WatchContext extends WatchNeeds {
  link: WatchLink;
  channel: Channel;
  receipts: Receipts;
  debts: Debts;
  pairedAtom: Atom<boolean>;
  reachableAtom: Atom<boolean>;
}

import { createVirtualClock } from '@dev/virtual-clock';
import { describeRide } from '@dev/watch/watch-display';
import { WatchModel, type Transport } from '@dev/watch/watch-model';
import { createWorld } from '@dev/world';
import type { WatchDriver, WatchEvents, WatchResponse } from './watch-driver';

/** Drives the workbench's TypeScript model with the same events as the Swift model. */
export function createStandInDriver(): WatchDriver {
  let currentMs = 0;
  const storage = new Map<string, string>();
  const world = createWorld(
    { ...createVirtualClock(0, async () => undefined), nowMs: () => currentMs },
    { getItem: (key) => storage.get(key) ?? null, setItem: (key, json) => storage.set(key, json) },
  );
  const sentMessages: WatchResponse['sentMessages'] = [];
  const transferredFiles: WatchResponse['transferredFiles'] = [];
  const transport: Transport = {
    sendMessage: (json) => sentMessages.push(json),
    transferFile: (name, readText) => transferredFiles.push({ name, text: readText() }),
  };
  let model: WatchModel;

  function launchModel() {
    model = new WatchModel(world, transport);
    model.recoverFromKill();
  }

  const handlers: { [Name in keyof WatchEvents]: (parameters: WatchEvents[Name]) => void } = {
    install: launchModel,
    uninstall: () => storage.clear(),
    relaunch: launchModel,
    tick: () => model.handleTick(),
    startRide: ({ withPhone }) => model.startRide(withPhone),
    perform: ({ action }) => model.performAction(action),
    setUnits: ({ units }) => model.addEdit({ type: 'units', units }),
    setSlot: ({ pageId, index, slot }) => model.replaceSlot(pageId, index, [slot]),
    removeSlot: ({ pageId, index }) => model.replaceSlot(pageId, index, []),
    recordHeartRate: ({ bpm }) => model.addRecord({ type: 'hr', bpm }),
    recordFix: ({ fix }) => model.addRecord({ type: 'fix', fix }),
    setReachable: ({ reachable }) => model.setReachable(reachable),
    expectRide: () => model.expectRide(),
    receiveMessage: ({ json }) => model.receiveMessage(json),
    getSetup: () => undefined,
  };

  return async (nowMs, name, parameters) => {
    currentMs = nowMs;
    handlers[name](parameters);
    return {
      sentMessages: sentMessages.splice(0),
      transferredFiles: transferredFiles.splice(0),
      sensorMode: model.sensorMode,
      ride: describeRide(model),
      hasPendingData: model.hasPendingData,
      setup: model.preferences.getSetup(),
    };
  };
}

import type { App } from './app';

interface Fiber {
  flags: number;
  stateNode: unknown;
  child: Fiber | null;
  sibling: Fiber | null;
  alternate: Fiber | null;
}

declare global {
  /** Per commit, the accessible name of each field that rendered, and "other" for the rest. */
  var reactCommits: string[][];
}

/** Installs a React DevTools hook, which production builds call too. Call before `app.open`. */
export async function installCommitRecorder(app: App): Promise<void> {
  await app.page.addInitScript(() => {
    const PERFORMED_WORK_FLAG = 1;

    function getFieldName(fiber: Fiber | null): string {
      if (!fiber) return 'other';
      if (!(fiber.stateNode instanceof Element)) return getFieldName(fiber.child);
      return fiber.stateNode.closest('[role=group]')?.ariaLabel ?? 'other';
    }

    function collectRendered(fiber: Fiber, names: Set<string>): Set<string> {
      if (fiber.flags & PERFORMED_WORK_FLAG) names.add(getFieldName(fiber));
      if (fiber.child === fiber.alternate?.child) return names;
      for (let child = fiber.child; child; child = child.sibling) collectRendered(child, names);
      return names;
    }

    Object.assign(globalThis, {
      reactCommits: [],
      __REACT_DEVTOOLS_GLOBAL_HOOK__: {
        supportsFiber: true,
        renderers: new Map(),
        inject: () => 1,
        onCommitFiberRoot(_: number, root: { current: Fiber; containerInfo: Element }) {
          // The workbench panels have a separate React root.
          if (root.containerInfo.id !== 'root') return;
          reactCommits.push([...collectRendered(root.current, new Set())]);
        },
      },
    });
  });
}

/** Advances the clock in 1 s steps, one frame apart, and returns the app's commits. */
export function recordCommits(app: App, durationS: number): Promise<string[][]> {
  return app.page.evaluate(async (stepCount) => {
    reactCommits.length = 0;
    for (let step = 0; step < stepCount; step++) {
      await workbench.advance(1000);
      await new Promise(requestAnimationFrame);
    }
    return reactCommits;
  }, durationS);
}

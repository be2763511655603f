import { enableScreens } from 'react-native-screens';

const MAX_TAP_DISTANCE_PX = 10;

/** Adds the behavior of a phone that react-native-web lacks, so that `src/` needs no workaround. */
export function emulateNativeBehavior(): void {
  // Hides the inactive tabs. This is the default on iOS and Android.
  enableScreens();
  makeHiddenPagesInert();
  suppressClickAfterDrag();
}

/** In a browser, `aria-hidden` alone leaves the buttons of an off-screen page focusable. */
function makeHiddenPagesInert() {
  const observer = new MutationObserver((mutations) => {
    for (const { target } of mutations) {
      if (target instanceof HTMLElement && target.role === 'region') {
        target.inert = target.ariaHidden === 'true';
      }
    }
  });
  observer.observe(document.body, { subtree: true, attributeFilter: ['aria-hidden'] });
}

/** On a phone an active gesture cancels the press. A browser still ends the drag with a click. */
function suppressClickAfterDrag() {
  const root = document.getElementById('root')!;
  let start = { clientX: 0, clientY: 0 };
  root.addEventListener('pointerdown', (event) => (start = event), { capture: true });
  root.addEventListener(
    'click',
    (event) => {
      const isFromPointer = event.detail > 0;
      const distancePx = Math.hypot(event.clientX - start.clientX, event.clientY - start.clientY);
      if (isFromPointer && distancePx > MAX_TAP_DISTANCE_PX) event.stopPropagation();
    },
    { capture: true },
  );
}

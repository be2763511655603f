import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { createRoot as createDomRoot } from 'react-dom/client';
import { createRoot } from '@/root/root';
import { browserViews } from './views/browser-views';
import { emulateNativeBehavior } from './workbench/native-behavior';
import { Panels } from './workbench/panels';
import { startWorkbench } from './workbench/workbench';

emulateNativeBehavior();
globalThis.workbench = startWorkbench();

registerRootComponent(createRoot(workbench.services, browserViews));
createDomRoot(document.getElementById('panels')!).render(<Panels {...workbench} />);

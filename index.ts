import { registerRootComponent } from 'expo';
import { nativePlatform } from '@/platform/native';
import { nativeViews } from '@/platform/views/native';
import { createRoot } from '@/root/root';
import { startServices } from '@/root/services';

// At module scope, because the system may launch the app for a GPS fix and mount no screen.
const services = startServices(nativePlatform());

registerRootComponent(createRoot(services, nativeViews));

import { useIsFocused } from 'expo-router';
import { useAtomValue } from 'jotai';
import { useServices } from './use-services';

/** Whether the rider can see this screen. Out of view, a screen subscribes to nothing live. */
export function useInView(): boolean {
  const appActive = useAtomValue(useServices().appActiveAtom);
  return useIsFocused() && appActive;
}

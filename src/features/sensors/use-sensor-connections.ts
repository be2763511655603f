import { useFocusEffect } from 'expo-router';
import { useServices } from '../use-services';

/** Keeps the paired sensors connected while the calling screen is in view. */
export function useSensorConnections(): void {
  useFocusEffect(useServices().sensors.retainConnections);
}

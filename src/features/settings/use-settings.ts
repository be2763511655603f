import { useAtomValue } from 'jotai';
import type { Settings } from '@/core/settings';
import { useAction } from '../notices/use-action';
import { useServices } from '../use-services';

export function useSettings(): Settings {
  return useAtomValue(useServices().settings.atom);
}

export function useUpdateSettings(): (change: Partial<Settings>) => void {
  return useAction('Could not save the setting', useServices().settings.update).run;
}

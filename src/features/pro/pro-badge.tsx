import { useAtomValue } from 'jotai';
import Lock from 'lucide-react-native/icons/lock';
import { Badge } from '@/ui/badge';
import { useServices } from '../use-services';
import type { ProFeature } from './pro-features';

/** Marks an action that will open the paywall. */
export function ProBadge({ feature }: { feature: ProFeature }) {
  const unlocked = useAtomValue(useServices().pro.unlockedAtom(feature));
  return unlocked ? null : <Badge label="Pro" icon={Lock} />;
}

import Heart from 'lucide-react-native/icons/heart';
import type { Ride } from '@/core/ride/ride';
import { Badge } from '@/ui/badge';

export function HealthBadge({ ride }: { ride: Ride }) {
  return ride.healthSaved && <Badge icon={Heart} tone="success" label="Health" />;
}

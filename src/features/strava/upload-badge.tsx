import Check from 'lucide-react-native/icons/check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import type { Ride } from '@/core/ride/ride';
import { Badge } from '@/ui/badge';

const BADGES = {
  queued: { label: 'Upload queued', tone: 'info', icon: Clock },
  uploading: { label: 'Uploading', tone: 'info', icon: CloudUpload },
  processing: { label: 'Uploading', tone: 'info', icon: CloudUpload },
  done: { label: 'Strava', tone: 'success', icon: Check },
  failed: { label: 'Upload failed', tone: 'danger', icon: CircleAlert },
} as const;

export function UploadBadge({ ride: { uploadStatus } }: { ride: Ride }) {
  return uploadStatus === 'none' ? null : <Badge {...BADGES[uploadStatus]} />;
}

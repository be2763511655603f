import { Row, Section } from '@/ui/list';
import { useServices } from '../use-services';
import type { Permission } from './permission';
import { usePermission } from './use-permission';

export function PermissionSettings() {
  const { permissions, health } = useServices();
  return (
    <Section title="Permissions">
      <PermissionRow title="Location" permission={permissions.location} limited="Approximate" />
      {health.available && <PermissionRow title="Health" permission={health.permission} />}
      <PermissionRow title="Motion" permission={permissions.motion} />
      <PermissionRow title="Notifications" permission={permissions.notifications} />
    </Section>
  );
}

interface Props {
  title: string;
  permission: Permission;
  limited?: string;
}

function PermissionRow({ title, permission, limited = 'Partly allowed' }: Props) {
  const { status, change } = usePermission(permission);
  const labels = { undetermined: 'Not asked', granted: 'Allowed', denied: 'Denied', limited };
  return <Row title={title} value={labels[status]} onPress={change} />;
}

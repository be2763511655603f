import { Row, Section } from '@/ui/list';
import { HEALTH_SETTINGS_PATH } from '../health/where-to-allow';
import { useServices } from '../use-services';
import type { Permission } from './permission';
import { usePermission } from './use-permission';

const STATUS_LABELS = {
  undetermined: 'Not asked',
  granted: 'Allowed',
  denied: 'Denied',
  limited: 'Approximate',
};
const HEALTH_STATUS_LABELS = { ...STATUS_LABELS, limited: 'Partly allowed' };

export function PermissionSettings() {
  const { permissions, health } = useServices();
  return (
    <Section title="Permissions">
      <PermissionRow title="Location" permission={permissions.location} />
      {health.available && <HealthPermissionRow />}
      <PermissionRow title="Motion" permission={permissions.motion} />
      <PermissionRow title="Notifications" permission={permissions.notifications} />
    </Section>
  );
}

function PermissionRow({ title, permission }: { title: string; permission: Permission }) {
  const { status, change } = usePermission(permission);
  return <Row title={title} value={STATUS_LABELS[status]} onPress={change} />;
}

/** iOS has no link to an app's Health switches, so after the first request a tap shows their path. */
function HealthPermissionRow() {
  const { health, notices } = useServices();
  const { status, change } = usePermission(health.permission);
  const showPath = () =>
    notices.show({
      tone: 'info',
      title: 'Change Health access in iOS',
      detail: HEALTH_SETTINGS_PATH,
    });
  return (
    <Row
      title="Health"
      value={HEALTH_STATUS_LABELS[status]}
      onPress={status === 'undetermined' ? change : showPath}
    />
  );
}

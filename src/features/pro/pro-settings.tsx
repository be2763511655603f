import { useAtomValue } from 'jotai';
import Check from 'lucide-react-native/icons/check';
import Star from 'lucide-react-native/icons/star';
import { Badge } from '@/ui/badge';
import { Row, Section } from '@/ui/list';
import { useAction } from '../notices/use-action';
import { useServices } from '../use-services';
import { useCheckout } from './use-checkout';

const UNCONFIRMED_NOTE =
  'Our server cannot be reached to confirm your subscription. Pro starts by itself once it can.';

const STATUS_BADGES = {
  pro: { label: 'Active', tone: 'success', icon: Check },
  checking: { label: 'Checking…' },
  unconfirmed: { label: 'Not confirmed', tone: 'warning' },
} as const;

export function ProSettings() {
  const { pro, billing, notices } = useServices();
  const status = useAtomValue(pro.statusAtom);
  const checkout = useCheckout(notices.show);
  const manage = useAction('Could not open the store', billing.openManagement);
  return (
    <Section title="Subscription" note={status === 'unconfirmed' ? UNCONFIRMED_NOTE : undefined}>
      {status === 'free' ? (
        <Row icon={Star} title="Upgrade to Pro" onPress={pro.present} />
      ) : (
        <>
          <Row icon={Star} title="Pro">
            <Badge {...STATUS_BADGES[status]} />
          </Row>
          <Row title="Manage subscription" tint="accent" onPress={manage.run} />
        </>
      )}
      <Row
        title={checkout.running ? 'Restoring…' : 'Restore purchases'}
        tint="accent"
        disabled={checkout.running !== null}
        onPress={() => checkout.run('restore')}
      />
    </Section>
  );
}

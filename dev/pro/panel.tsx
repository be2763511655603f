import { Choice, Panel, Toggle, useKnob, type PanelProps } from '../workbench/controls';

const STATES = {
  None: 'none',
  Active: 'active',
  'Grace period': 'grace',
  'Billing retry': 'retrying',
  Expired: 'expired',
  Refunded: 'refunded',
} as const;

const PAYMENTS = {
  Paid: 'paid',
  Cancelled: 'cancelled',
  Refused: 'refused',
  Pending: 'pending',
} as const;

export function ProPanel({ phone: { pro } }: PanelProps) {
  const nextPayment = useKnob(pro.nextPayment);
  const managementOpened = useKnob(pro.managementOpened);
  return (
    <Panel title="Store">
      <Choice label="Subscription" knob={pro.subscription} options={STATES} />
      <Choice label="Next payment" knob={pro.nextPayment} options={PAYMENTS} />
      {nextPayment === 'pending' && <button onClick={pro.completePayment}>Approve payment</button>}
      <Toggle label="Receipt on this phone" knob={pro.knownToPhone} />
      <Toggle label="Server up" knob={pro.serverUp} />
      <p>
        The app asks {pro.serverUrl ? 'the real server' : 'a stand-in server'} at launch and when
        the phone is unlocked.
      </p>
      {managementOpened && <p>Opened the store’s subscriptions page.</p>}
    </Panel>
  );
}

import { useMutation } from '@tanstack/react-query';
import { messageOf } from '@/core/errors';
import type { Notice } from '../notices/notices';
import { useServices } from '../use-services';
import type { PurchaseOutcome, RestoreOutcome } from './service';

export const OUTCOMES: Record<PurchaseOutcome | RestoreOutcome, Notice> = {
  pro: { tone: 'success', title: 'Pro is on', detail: 'Thank you. Enjoy the ride.' },
  cancelled: { tone: 'info', title: 'Purchase cancelled', detail: 'You have not been charged.' },
  refused: {
    tone: 'danger',
    title: 'The store refused the purchase',
    detail: 'Check the payment method of your store account, then try again.',
  },
  pending: {
    tone: 'info',
    title: 'Waiting for approval',
    detail: 'Pro starts by itself once the payment is approved.',
  },
  rejected: {
    tone: 'danger',
    title: 'The purchase could not be verified',
    detail:
      'Try Restore purchases. If you were charged and that fails, ask the store for a refund.',
  },
  unconfirmed: {
    tone: 'warning',
    title: 'Our server cannot be reached',
    detail: 'Your purchase is safe. Pro starts by itself once we can confirm it.',
  },
  nothingToRestore: {
    tone: 'info',
    title: 'Nothing to restore',
    detail: 'This store account has no active subscription. Did you buy with another one?',
  },
};

const FAILURE_TITLES = { purchase: 'Could not subscribe', restore: 'Could not restore purchases' };

/** Runs a purchase or a restore, and reports how it ended in the rider's words. */
export function useCheckout(report: (notice: Notice) => void) {
  const { pro, notices } = useServices();
  const { mutate, isPending, variables } = useMutation({
    mutationFn: (step: 'purchase' | 'restore'): Promise<keyof typeof OUTCOMES> => pro[step](),
    // Success closes the paywall, so it is told on the screen beneath.
    onSuccess: (outcome) => (outcome === 'pro' ? notices.show : report)(OUTCOMES[outcome]),
    onError: (error, step) =>
      report({ tone: 'danger', title: FAILURE_TITLES[step], detail: messageOf(error) }),
  });
  return { run: mutate, running: isPending ? variables : null };
}

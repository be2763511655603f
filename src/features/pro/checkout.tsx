import { useQuery } from '@tanstack/react-query';
import { useAtomValue } from 'jotai';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { messageOf } from '@/core/errors';
import { Banner } from '@/ui/banner';
import { Button } from '@/ui/button';
import { Text } from '@/ui/text';
import { space, touch } from '@/ui/theme';
import { Touchable } from '@/ui/touchable';
import type { Notice } from '../notices/notices';
import { useServices } from '../use-services';
import type { ProStatus } from './entitlement';
import type { Offer } from './platform';
import { OUTCOMES, useCheckout } from './use-checkout';

/** In these statuses the rider has already paid, so the message replaces the offer. */
const STATUS_MESSAGES: Partial<Record<ProStatus, Notice>> = {
  checking: { tone: 'info', title: 'Checking your subscription…' },
  unconfirmed: OUTCOMES.unconfirmed,
};

/** The paywall's lower half: the price, the buttons and what came of pressing them. */
export function Checkout({ onMessageShown }: { onMessageShown(): void }) {
  const { pro, legalUrls } = useServices();
  const status = useAtomValue(pro.statusAtom);
  const statusMessage = STATUS_MESSAGES[status];
  const [message, setMessage] = useState<Notice | null>(null);
  const { run, running } = useCheckout(setMessage);
  const visibleMessage = message ?? statusMessage;

  return (
    <View style={styles.checkout}>
      {visibleMessage && !running && (
        <View onLayout={onMessageShown}>
          <Banner {...visibleMessage} />
        </View>
      )}
      {!statusMessage && (
        <PriceOffer
          busy={running === 'purchase'}
          disabled={running !== null}
          onSubscribe={() => run('purchase')}
        />
      )}
      <View>
        <Button
          kind="plain"
          label="Restore purchases"
          busy={running === 'restore'}
          disabled={running !== null}
          onPress={() => run('restore')}
          style={styles.link}
        />
        <View style={styles.links}>
          <LegalLink label="Terms of use" url={legalUrls.terms} report={setMessage} />
          <LegalLink label="Privacy policy" url={legalUrls.privacy} report={setMessage} />
        </View>
      </View>
    </View>
  );
}

interface PriceOfferProps {
  busy: boolean;
  disabled: boolean;
  onSubscribe(): void;
}

function PriceOffer({ busy, disabled, onSubscribe }: PriceOfferProps) {
  const { pro } = useServices();
  const offer = useQuery({ queryKey: ['pro-offer'], queryFn: pro.offer, gcTime: 0 });
  if (offer.isError) {
    return (
      <Banner
        tone="warning"
        title="Could not load the price"
        detail={messageOf(offer.error)}
        action={{ label: 'Try again', onPress: offer.refetch }}
      />
    );
  }
  return (
    <>
      <View>
        <Text variant="heading" color={offer.data ? 'text' : 'muted'} centered>
          {offer.data ? describeOffer(offer.data) : 'Loading the price…'}
        </Text>
        <Text variant="caption" color="muted" centered>
          Renews automatically until you cancel.
        </Text>
      </View>
      <Button
        label="Subscribe"
        busy={busy}
        disabled={disabled || !offer.data}
        onPress={onSubscribe}
      />
    </>
  );
}

function describeOffer({ price, period: { count, unit } }: Offer): string {
  return count === 1 ? `${price} a ${unit}` : `${price} every ${count} ${unit}s`;
}

interface LegalLinkProps {
  label: string;
  url: string | undefined;
  report(notice: Notice): void;
}

function LegalLink({ label, url, report }: LegalLinkProps) {
  const { openUrl } = useServices();
  const fail = (error: unknown) =>
    report({ tone: 'danger', title: 'Could not open the page', detail: messageOf(error) });
  return (
    <Touchable
      role="link"
      style={styles.link}
      onPress={() => (url ? openUrl(url).catch(fail) : fail('This build lacks its address.'))}
    >
      <Text variant="caption" color="muted" style={styles.underlined}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  checkout: { gap: space.md, paddingTop: space.sm },
  links: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', columnGap: space.xl },
  link: { minHeight: touch.min, justifyContent: 'center' },
  underlined: { textDecorationLine: 'underline' },
});

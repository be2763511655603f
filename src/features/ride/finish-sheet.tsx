import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import { atom } from 'jotai';
import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import type { FieldType } from '@/core/fields/field-table';
import { isShortRide } from '@/core/ride/totals';
import { Banner } from '@/ui/banner';
import { Button } from '@/ui/button';
import { Sheet } from '@/ui/sheet';
import { Stat } from '@/ui/stat';
import { space } from '@/ui/theme';
import { useAtomInView } from '../use-atom-in-view';
import { useServices } from '../use-services';

type Answer = 'finish' | 'discard' | 'cancelFinish';

export function FinishSheet({ inView }: { inView: boolean }) {
  const { recorder, store, notices } = useServices();
  const shortAtom = useMemo(
    () =>
      atom((get) => {
        const live = get(recorder.liveAtom);
        return live !== null && isShortRide(live.ride);
      }),
    [recorder],
  );
  const short = useAtomInView(shortAtom, inView);

  const answer = useMutation({
    async mutationFn(command: Answer) {
      const ride = store.get(recorder.rideAtom);
      await recorder[command]();
      if (command === 'finish' && ride) router.push(`/ride/${ride.id}`);
    },
    onError(error) {
      // Summarizing can fail after the ride has ended, when this sheet is already unmounted.
      if (store.get(recorder.stateAtom) === 'idle')
        notices.failure('The ride is waiting to be saved')(error);
    },
  });
  const answerWith = (command: Answer) => ({
    busy: answer.isPending && answer.variables === command,
    disabled: answer.isPending,
    onPress: () => answer.mutate(command),
  });

  return (
    <Sheet
      title={short ? 'Discard short ride?' : 'Finish this ride?'}
      onClose={() => answer.isPending || answer.mutate('cancelFinish')}
    >
      <View style={styles.totals}>
        <Total fieldType="distance" inView={inView} />
        <Total fieldType="time" inView={inView} />
        <Total fieldType="ascent" inView={inView} />
      </View>
      {answer.error && (
        <Banner tone="danger" title="The ride is still open" detail={answer.error.message} />
      )}
      {/* This one lies where Finish was, so a double tap or a second raindrop ends nothing. */}
      <Button kind="secondary" label="Back to ride" {...answerWith('cancelFinish')} />
      <View style={styles.endings}>
        {short && (
          <Button
            kind="destructive"
            label="Discard ride"
            style={styles.fill}
            {...answerWith('discard')}
          />
        )}
        <Button label="Save ride" style={styles.fill} {...answerWith('finish')} />
      </View>
    </Sheet>
  );
}

function Total({ fieldType, inView }: { fieldType: FieldType; inView: boolean }) {
  const { pages } = useServices();
  return <Stat {...useAtomInView(pages.readingAtom({ fieldType, scope: 'ride' }), inView)} />;
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  endings: { flexDirection: 'row', gap: space.sm },
  totals: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    gap: space.sm,
    paddingBottom: space.sm,
  },
});

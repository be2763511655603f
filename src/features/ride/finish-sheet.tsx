import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import { atom, useAtomValue } from 'jotai';
import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import type { FieldType } from '@/core/fields/field-table';
import { isShortRide } from '@/core/ride/totals';
import { Banner } from '@/ui/banner';
import { Button } from '@/ui/button';
import { Sheet } from '@/ui/sheet';
import { Stat } from '@/ui/stat';
import { space } from '@/ui/theme';
import { useServices } from '../use-services';

type Answer = 'finish' | 'discard' | 'cancelFinish';

export function FinishSheet() {
  const { recorder, store } = useServices();
  const shortAtom = useMemo(
    () =>
      atom((get) => {
        const live = get(recorder.liveAtom);
        return live !== null && isShortRide(live.ride);
      }),
    [recorder],
  );
  const short = useAtomValue(shortAtom);

  const answer = useMutation({
    async mutationFn(command: Answer) {
      const ride = store.get(recorder.rideAtom);
      await recorder[command]();
      if (command === 'finish' && ride) router.push(`/ride/${ride.id}`);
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
        <Total fieldType="distance" />
        <Total fieldType="time" />
        <Total fieldType="ascent" />
      </View>
      {answer.error && (
        <Banner tone="danger" title="The ride is still open" detail={answer.error.message} />
      )}
      {short && <Button kind="destructive" label="Discard ride" {...answerWith('discard')} />}
      <Button kind={short ? 'secondary' : 'primary'} label="Save ride" {...answerWith('finish')} />
      <Button kind="secondary" label="Back to ride" {...answerWith('cancelFinish')} />
    </Sheet>
  );
}

function Total({ fieldType }: { fieldType: FieldType }) {
  const { pages } = useServices();
  return <Stat {...useAtomValue(pages.readingAtom({ fieldType, scope: 'ride' }))} />;
}

const styles = StyleSheet.create({
  totals: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    gap: space.sm,
    paddingBottom: space.sm,
  },
});

import { useMutation } from '@tanstack/react-query';
import Share from 'lucide-react-native/icons/share';
import { useMemo, useRef, useState } from 'react';
import { PixelRatio, StyleSheet, View } from 'react-native';
import { formatDate, localStart } from '@/core/calendar';
import type { FinishedRide } from '@/core/ride/ride';
import type { Settings } from '@/core/settings';
import { formatHeight, withUnit, type Units } from '@/core/units';
import { Banner } from '@/ui/banner';
import { Button } from '@/ui/button';
import { Segmented } from '@/ui/segmented';
import { Sheet } from '@/ui/sheet';
import { Text } from '@/ui/text';
import { createTheme, radius, useTheme } from '@/ui/theme';
import { useSize } from '@/ui/use-size';
import { useSettings } from '../settings/use-settings';
import { hasShape, rideFigures } from '../summary/figures';
import { rideSeries } from '../summary/series';
import { useServices } from '../use-services';
import { useViewPlatform } from '../view-platform';
import { HIDDEN_RADIUS_M, hideEnds } from './hide-ends';
import { RidePicture, type Inks, type PictureContent } from './ride-picture';

const PICTURE_WIDTH_PX = 1080;
const LOOKS = { accent: 'Colour', dark: 'Dark', light: 'Light' };

export function ShareSheet({ finished, onClose }: { finished: FinishedRide; onClose(): void }) {
  const { exports } = useServices();
  const { capturePng } = useViewPlatform();
  const { colors } = useTheme();
  const { units, accent } = useSettings();
  const [look, setLook] = useState<keyof typeof LOOKS>('accent');
  const [preview, onPreviewLayout] = useSize();
  const content = useMemo(() => pictureContent(finished, units), [finished, units]);
  const inks = inksOf(look, accent);

  const fullSize = useRef<View>(null);
  const share = useMutation({
    async mutationFn() {
      const bytes = await capturePng(fullSize.current!);
      await exports.shareFile({ title: finished.ride.name, format: 'png', bytes });
    },
  });

  return (
    <Sheet title="Share ride" onClose={onClose}>
      <View
        accessible
        role="img"
        aria-label={`Picture of ${content.name}`}
        style={[styles.frame, { borderColor: colors.rule }]}
      >
        <View onLayout={onPreviewLayout} style={styles.preview}>
          {preview && <RidePicture content={content} inks={inks} width={preview.width} />}
        </View>
        {/* The capture is of a second copy, so that it has the same pixels on every phone. */}
        <View aria-hidden style={styles.outOfSight}>
          <RidePicture
            ref={fullSize}
            content={content}
            inks={inks}
            width={PICTURE_WIDTH_PX / PixelRatio.get()}
          />
        </View>
      </View>
      {hasShape(finished.lines) && (
        <Text variant="caption" color="muted" centered>
          Hides {withUnit(formatHeight(HIDDEN_RADIUS_M, units))} around your start and finish.
        </Text>
      )}
      <Segmented label="Look" options={LOOKS} value={look} onChange={(chosen) => setLook(chosen)} />
      {share.error && (
        <Banner tone="danger" title="Could not share the picture" detail={share.error.message} />
      )}
      <Button label="Share picture" icon={Share} busy={share.isPending} onPress={share.mutate} />
    </Sheet>
  );
}

function pictureContent(finished: FinishedRide, units: Units): PictureContent {
  return {
    name: finished.ride.name,
    date: formatDate(localStart(finished.ride)),
    lines: hideEnds(finished.lines),
    figures: rideFigures(finished, units),
    series: rideSeries(finished, units).find(({ key }) => key === 'altM'),
  };
}

function inksOf(look: keyof typeof LOOKS, accent: Settings['accent']): Inks {
  const { colors } = createTheme(look === 'dark' ? 'dark' : 'light', accent);
  return look === 'accent'
    ? {
        ground: colors.accent,
        text: colors.onAccent,
        muted: colors.onAccent,
        line: colors.onAccent,
      }
    : { ground: colors.instrument, text: colors.text, muted: colors.muted, line: colors.accent };
}

const styles = StyleSheet.create({
  frame: {
    alignSelf: 'center',
    width: '80%',
    borderRadius: radius.md,
    borderWidth: StyleSheet.hairlineWidth,
    overflow: 'hidden',
  },
  preview: { aspectRatio: 4 / 5 },
  outOfSight: { position: 'absolute', top: 0, left: '110%' },
});

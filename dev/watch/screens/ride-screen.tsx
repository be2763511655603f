import { useRef, useState, type PointerEvent } from 'react';
import type { ActivityRings } from '@/core/activity-rings';
import { clamp } from '@/core/math';
import type { RideDisplay } from '../watch-display';
import type { WatchModel } from '../watch-model';
import { Controls, FinishDialog } from './controls';
import { DataPage } from './data-page';

const MIN_SWIPE_PX = 30;

interface Props {
  model: WatchModel;
  ride: RideDisplay;
  rings: ActivityRings | null;
  showSettings(): void;
}

export function RideScreen({ model, ride, rings, showSettings }: Props) {
  const { pages } = model.preferences.getSetup();
  const [screen, setScreen] = useState<'controls' | 'dataPages' | 'finish'>('dataPages');
  const [selectedIndex, setSelectedIndex] = useState(0);
  const swipeStart = useRef({ x: 0, y: 0 });
  const pageIndex = clamp(selectedIndex, 0, pages.length - 1);
  const showControls = () => setScreen('controls');
  const showDataPages = () => setScreen('dataPages');

  function startSwipe({ clientX, clientY }: PointerEvent) {
    swipeStart.current = { x: clientX, y: clientY };
  }

  function endSwipe({ clientX, clientY }: PointerEvent) {
    const deltaX = clientX - swipeStart.current.x;
    const deltaY = clientY - swipeStart.current.y;
    if (Math.hypot(deltaX, deltaY) < MIN_SWIPE_PX) return;
    if (Math.abs(deltaX) > Math.abs(deltaY)) setScreen(deltaX > 0 ? 'controls' : 'dataPages');
    else if (screen === 'dataPages') setSelectedIndex(pageIndex - Math.sign(deltaY));
  }

  if (screen === 'finish') return <FinishDialog model={model} ride={ride} onBack={showControls} />;

  return (
    <div className="watch-ride" onPointerDown={startSwipe} onPointerUp={endSwipe}>
      <span className="watch-status">{ride.notice ?? (ride.isPaused && 'Paused')}</span>
      {screen === 'controls' ? (
        <Controls
          model={model}
          ride={ride}
          showDataPages={showDataPages}
          showSettings={showSettings}
          showFinishDialog={() => setScreen('finish')}
        />
      ) : (
        <>
          <DataPage model={model} slots={pages[pageIndex]!.slots} rings={rings} />
          <div className="watch-dots vertical">
            {pages.map(({ id, name }, index) => (
              <button
                key={id}
                aria-label={`${name} page`}
                aria-current={index === pageIndex}
                onClick={() => setSelectedIndex(index)}
              />
            ))}
          </div>
        </>
      )}
      <div className="watch-dots">
        <button aria-label="Controls" aria-current={screen === 'controls'} onClick={showControls} />
        <button
          aria-label="Data pages"
          aria-current={screen === 'dataPages'}
          onClick={showDataPages}
        />
      </div>
    </div>
  );
}

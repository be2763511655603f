import { useState } from 'react';
import type { DataPage, DataSlot } from '@/core/fields/data-page';
import { useServices } from '../use-services';

/** Records each version of `page.slots` while mounted. `undo` restores the previous version. */
export function useSlotUndo({ id, slots }: DataPage): { canUndo: boolean; undo(): void } {
  const { pages, notices } = useServices();
  const [history, setHistory] = useState([slots]);
  const previousSlots = history.at(-2);

  if (!areSlotsEqual(slots, history.at(-1))) {
    const isReverted = areSlotsEqual(slots, previousSlots);
    setHistory(isReverted ? history.slice(0, -1) : [...history, slots]);
  }

  return {
    canUndo: previousSlots !== undefined,
    undo() {
      if (!previousSlots) return;
      pages.replaceSlots(id, previousSlots).catch(notices.failure('Could not undo the change'));
    },
  };
}

function areSlotsEqual(slots: DataSlot[], otherSlots: DataSlot[] | undefined): boolean {
  return JSON.stringify(slots) === JSON.stringify(otherSlots);
}

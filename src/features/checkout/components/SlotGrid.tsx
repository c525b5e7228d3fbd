import { findNearestSlot, type SlotOption } from "@/domain/checkout";
import { SLOT_INTERVAL_MINUTES } from "@/domain/schedule";
import { useServices } from "@/providers";
import { IconButton, Text, useAnnouncement } from "@/ui";
import ChevronLeft from "lucide-react-native/icons/chevron-left";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import { useState, type ReactNode } from "react";
import { View } from "react-native";
import { SlotTile } from "./SlotTile";

const PAGE_SIZE = 16;

export type SlotGridProps = {
  slots: SlotOption[];
  selectedSlot: SlotOption | undefined;
  onSelect(instant: string): void;
};

/** Returns 0 when `slot` is not in `slots`. */
function findPageIndex(slots: SlotOption[], slot: SlotOption | undefined): number {
  const slotIndex = slots.findIndex(({ instant }) => instant === slot?.instant);
  return Math.max(0, Math.floor(slotIndex / PAGE_SIZE));
}

/** The last page overlaps the one before, so that the sheet keeps its height. */
function getPage(slots: SlotOption[], pageIndex: number): SlotOption[] {
  return slots.slice(0, (pageIndex + 1) * PAGE_SIZE).slice(-PAGE_SIZE);
}

/** One day's `slots`, a page at a time. */
export function SlotGrid({ slots, selectedSlot, onSelect }: SlotGridProps): ReactNode {
  const { TimePicker } = useServices().dateTimePickers;
  const [pageIndex, setPageIndex] = useState(findPageIndex(slots, selectedSlot));
  const [targetTime, setTargetTime] = useState<string | null>(null);
  const nearestSlot = targetTime === null ? undefined : findNearestSlot(slots, targetTime);
  useAnnouncement(nearestSlot && `The nearest time is ${nearestSlot.wallTime}.`);

  // The iOS picker reports every turn of its wheel, so it shows a slot and does not select it.
  function jumpToTime(wallTime: string): void {
    setTargetTime(wallTime);
    setPageIndex(findPageIndex(slots, findNearestSlot(slots, wallTime)));
  }

  function showPage(index: number): void {
    setTargetTime(null);
    setPageIndex(index);
  }

  const pageSlots = getPage(slots, pageIndex);
  const [firstSlot] = pageSlots;
  if (!firstSlot) return <Text color="muted">We have no times to offer in the next two days.</Text>;
  return (
    <>
      <View role="radiogroup" aria-label="Time" className="-m-1 flex-row flex-wrap">
        {pageSlots.map((slot) => (
          <SlotTile
            key={slot.instant}
            slot={slot}
            isSelected={slot === selectedSlot}
            isHighlighted={slot === nearestSlot}
            onPress={() => onSelect(slot.instant)}
          />
        ))}
      </View>
      <View className="flex-row items-center gap-2">
        <Text variant="small" color="muted" className="shrink">
          Jump to
        </Text>
        <TimePicker
          label="Jump to a time"
          value={targetTime ?? firstSlot.wallTime}
          minuteInterval={SLOT_INTERVAL_MINUTES}
          onChange={jumpToTime}
        />
        <View className="-mr-1 ml-auto flex-row">
          <IconButton
            icon={ChevronLeft}
            size="compact"
            label="Earlier times"
            disabled={firstSlot === slots[0]}
            onPress={() => showPage(pageIndex - 1)}
          />
          <IconButton
            icon={ChevronRight}
            size="compact"
            label="Later times"
            disabled={pageSlots.at(-1) === slots.at(-1)}
            onPress={() => showPage(pageIndex + 1)}
          />
        </View>
      </View>
    </>
  );
}

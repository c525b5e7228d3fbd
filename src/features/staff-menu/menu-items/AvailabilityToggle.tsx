import type { Category, MenuItem, Option } from "@/domain/menu";
import { applyAvailabilityChange } from "@/domain/menu-editing";
import { Toggle } from "@/ui";
import { useQueryClient } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { MENU_CALL_NAMES, STAFF_MENU_QUERY_KEY } from "../hooks/useStaffMenu";
import { useToggleMutation } from "../hooks/useToggleMutation";

type Props = {
  menuItem: MenuItem;
  /** Toggles this option of `menuItem` instead of the item itself. */
  option?: Option;
};

export function AvailabilityToggle({ menuItem, option }: Props): ReactNode {
  const queryClient = useQueryClient();
  const target = option ?? menuItem;
  const { mutate } = useToggleMutation("setAvailability", {
    targetId: target.id,
    targetName: target.name,
    invalidates: MENU_CALL_NAMES,
    // Keeps the switch correct when the refetch that follows fails.
    onSuccess: (change) =>
      queryClient.setQueryData<Category[]>(
        STAFF_MENU_QUERY_KEY,
        (categories) => categories && applyAvailabilityChange(categories, change),
      ),
  });

  return (
    <Toggle
      label={`${target.name} available`}
      isOn={target.available}
      onChange={(available) =>
        mutate({ itemId: menuItem.id, optionId: option?.id ?? null, available })
      }
    />
  );
}

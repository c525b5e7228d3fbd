import { Button, Sheet } from "@/ui";
import FileSpreadsheet from "lucide-react-native/icons/file-spreadsheet";
import LayoutGrid from "lucide-react-native/icons/layout-grid";
import List from "lucide-react-native/icons/list";
import Plus from "lucide-react-native/icons/plus";
import Soup from "lucide-react-native/icons/soup";
import TicketPercent from "lucide-react-native/icons/ticket-percent";
import { useState, type ReactNode } from "react";
import {
  NEW_RECORD_ID,
  openCategoryEditor,
  openDealEditor,
  openMenuImport,
  openMenuItemEditor,
} from "../navigation";
import { ActionList } from "./ActionList";

const MENU_ITEM_ACTIONS = [
  {
    icon: Soup,
    title: "Dish",
    subtitle: "With its price, options and allergens",
    onPress: () => openMenuItemEditor(NEW_RECORD_ID),
  },
  {
    icon: LayoutGrid,
    title: "Platter",
    subtitle: "Customers choose from your dishes",
    onPress: () => openMenuItemEditor(NEW_RECORD_ID, { kind: "platter" }),
  },
];

const OTHER_ACTIONS = [
  {
    icon: List,
    title: "Category",
    subtitle: "A section, such as Starters",
    onPress: () => openCategoryEditor(NEW_RECORD_ID),
  },
  {
    icon: TicketPercent,
    title: "Deal",
    subtitle: "Money off or free delivery",
    onPress: () => openDealEditor(NEW_RECORD_ID),
  },
  {
    icon: FileSpreadsheet,
    title: "Import a spreadsheet",
    subtitle: "Add or update many dishes at once",
    onPress: openMenuImport,
  },
];

/** Offers a menu item only when there is a category to hold it. */
export function AddButton({ hasCategories }: { hasCategories: boolean }): ReactNode {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const closeSheet = (): void => setIsSheetOpen(false);
  return (
    <>
      <Button size="compact" icon={Plus} label="Add" onPress={() => setIsSheetOpen(true)} />
      {isSheetOpen && (
        <Sheet title="Add to the menu" onClose={closeSheet}>
          <ActionList
            actions={hasCategories ? [...MENU_ITEM_ACTIONS, ...OTHER_ACTIONS] : OTHER_ACTIONS}
            onClose={closeSheet}
          />
        </Sheet>
      )}
    </>
  );
}

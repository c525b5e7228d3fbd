import { EmptyState, ScreenBody, TextButton } from "@/ui";
import List from "lucide-react-native/icons/list";
import Soup from "lucide-react-native/icons/soup";
import type { ReactNode } from "react";
import { View } from "react-native";
import { useIsManager } from "../hooks/useIsManager";
import {
  NEW_RECORD_ID,
  openCategoryEditor,
  openMenuImport,
  openMenuItemEditor,
} from "../navigation";

const FIRST_CATEGORY_PROMPT = {
  icon: List,
  title: "Add your first category",
  message: "Start with a section, such as Starters or Noodles, then add its dishes.",
  action: { label: "Add a category", onPress: () => openCategoryEditor(NEW_RECORD_ID) },
};

const FIRST_MENU_ITEM_PROMPT = {
  icon: Soup,
  title: "Add your first dish",
  message: "Customers see the menu as soon as it has a dish.",
  action: { label: "Add a dish", onPress: () => openMenuItemEditor(NEW_RECORD_ID) },
};

type Props = { hasCategories: boolean; onRefresh(): Promise<unknown> };

export function EmptyMenu({ hasCategories, onRefresh }: Props): ReactNode {
  const isManager = useIsManager();
  return (
    <ScreenBody onRefresh={onRefresh} isEdgeToEdge>
      {isManager ? (
        <View className="my-auto">
          <EmptyState {...(hasCategories ? FIRST_MENU_ITEM_PROMPT : FIRST_CATEGORY_PROMPT)} />
          <View className="-mt-5 items-center">
            <TextButton label="Import a spreadsheet" onPress={openMenuImport} />
          </View>
        </View>
      ) : (
        <EmptyState
          icon={Soup}
          title="No dishes yet"
          message="They appear here once a manager adds them."
          action={{ label: "Check again", onPress: onRefresh }}
        />
      )}
    </ScreenBody>
  );
}

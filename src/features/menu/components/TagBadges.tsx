import type { MenuTag } from "@/domain/menu";
import { Badge, type Tone } from "@/ui";
import type { LucideIcon } from "lucide-react-native";
import Flame from "lucide-react-native/icons/flame";
import Leaf from "lucide-react-native/icons/leaf";
import Nut from "lucide-react-native/icons/nut";
import type { ReactNode } from "react";

const TAG_DISPLAY: Record<MenuTag, { label: string; tone: Tone; icon: LucideIcon }> = {
  vegan: { label: "Vegan", tone: "success", icon: Leaf },
  vegetarian: { label: "Vegetarian", tone: "success", icon: Leaf },
  spicy: { label: "Spicy", tone: "danger", icon: Flame },
  nuts: { label: "Nuts", tone: "warning", icon: Nut },
};

export function TagBadges({ tags }: { tags: MenuTag[] }): ReactNode {
  return tags.map((tag) => <Badge key={tag} {...TAG_DISPLAY[tag]} />);
}

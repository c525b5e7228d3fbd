import type { OrderLine } from "@/domain/orders";
import { MenuItemPhoto, useMenuQuery } from "@/features/menu";
import type { ReactNode } from "react";

/** Shows the first of `lines` that has a photo on today's menu. */
export function OrderPhoto({ lines }: { lines: OrderLine[] }): ReactNode {
  const { data: menu } = useMenuQuery();
  const photoUrl = lines.map(({ itemId }) => menu?.menuIndex.get(itemId)?.photoUrl).find(Boolean);
  return <MenuItemPhoto photoUrl={photoUrl} className="h-16 w-16 rounded-photo" />;
}

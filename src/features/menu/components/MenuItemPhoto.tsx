import type { PhotoSize } from "@/domain/menu";
import { useServices } from "@/providers";
import { Photo } from "@/ui";
import type { ReactNode } from "react";

type Props = {
  photoUrl: string | null | undefined;
  className: string;
  size?: PhotoSize;
  isDimmed?: boolean;
};

export function MenuItemPhoto({ photoUrl, size = "thumbnail", ...props }: Props): ReactNode {
  const { functionsUrl } = useServices();
  const uri = photoUrl ? `${functionsUrl}${photoUrl}/${size}` : null;
  return <Photo uri={uri} iconSize={size === "large" ? 64 : 26} {...props} />;
}

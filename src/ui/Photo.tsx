import { clsx } from "clsx";
import { Image } from "expo-image";
import Soup from "lucide-react-native/icons/soup";
import { useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Icon } from "./Icon";

/** iOS and Android before 12 ignore this filter. */
const GREYSCALE_STYLE = { filter: "grayscale(1)" };

type Props = {
  /** Null, or a picture that fails to load, shows a tinted tile with an icon. */
  uri: string | null;
  /** Sets the size and corner radius. */
  className: string;
  isDimmed?: boolean;
  iconSize?: number;
};

export function Photo({ uri, className, isDimmed = false, iconSize = 28 }: Props): ReactNode {
  const [failedUri, setFailedUri] = useState<string | null>(null);
  const hasPicture = uri !== null && uri !== failedUri;
  return (
    <View
      aria-hidden
      style={isDimmed ? GREYSCALE_STYLE : undefined}
      className={clsx(
        "items-center justify-center overflow-hidden",
        hasPicture ? "bg-fill" : "bg-brand-tint",
        isDimmed && "opacity-40",
        className,
      )}
    >
      {hasPicture ? (
        <Image
          source={uri}
          recyclingKey={uri}
          accessibilityLabel=""
          contentFit="cover"
          style={StyleSheet.absoluteFill}
          onError={() => setFailedUri(uri)}
        />
      ) : (
        <Icon icon={Soup} size={iconSize} color="brand" />
      )}
    </View>
  );
}

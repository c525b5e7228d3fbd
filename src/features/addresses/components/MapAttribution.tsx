import type { Attribution } from "@/services/maps";
import { Icon, ListCard, ListRow, Sheet, Text } from "@/ui";
import { openURL } from "expo-linking";
import ExternalLink from "lucide-react-native/icons/external-link";
import Info from "lucide-react-native/icons/info";
import { useState, type ReactNode } from "react";
import { Pressable, View } from "react-native";

/** The credit in a map's corner. It opens the full notice and links. */
export function MapAttribution({ summary, notice, links }: Attribution): ReactNode {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <Pressable
        role="button"
        aria-label={`${summary}. About this map`}
        onPress={() => setIsSheetOpen(true)}
        className="absolute bottom-0 right-0 min-h-11 justify-end active:opacity-70"
      >
        <View className="flex-row items-center gap-1 rounded-tl-lg bg-surface pl-2 pr-2.5">
          <Text variant="caption" color="muted" maxFontSizeMultiplier={1.3}>
            {summary}
          </Text>
          <Icon icon={Info} size={11} color="muted" />
        </View>
      </Pressable>
      {isSheetOpen && (
        <Sheet title="About this map" onClose={() => setIsSheetOpen(false)}>
          <Text color="muted">{notice}</Text>
          {links.length > 0 && (
            <ListCard>
              {links.map(({ label, url }) => (
                <ListRow
                  key={url}
                  title={label}
                  trailing={<Icon icon={ExternalLink} size={18} color="muted" />}
                  onPress={() => void openURL(url)}
                />
              ))}
            </ListCard>
          )}
        </Sheet>
      )}
    </>
  );
}

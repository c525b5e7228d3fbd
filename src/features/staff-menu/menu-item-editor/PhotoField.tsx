import type { MenuItemInput } from "@/domain/menu-editing";
import { MenuItemPhoto } from "@/features/menu";
import { Button, ErrorNotice, IconButton, Notice } from "@/ui";
import { openSettings } from "expo-linking";
import Camera from "lucide-react-native/icons/camera";
import Images from "lucide-react-native/icons/images";
import X from "lucide-react-native/icons/x";
import type { ReactNode } from "react";
import { useController, type Control } from "react-hook-form";
import { View } from "react-native";
import type { PhotoUpload, PhotoUploadResult } from "./usePhotoUpload";

const SOURCE_BUTTONS = [
  { source: "camera", label: "Take photo", icon: Camera },
  { source: "library", label: "Choose photo", icon: Images },
] as const;

type Props = { control: Control<MenuItemInput>; upload: PhotoUpload };

export function PhotoField({ control, upload }: Props): ReactNode {
  const { field } = useController({ control, name: "photoUrl" });
  const { mutate, isPending, variables: pendingSource, error, data: result } = upload;

  function handleResult(nextResult: PhotoUploadResult): void {
    if (nextResult.status === "uploaded") field.onChange(nextResult.photoUrl);
  }

  return (
    <View className="gap-2">
      <View className="flex-row items-center gap-3">
        <View>
          <MenuItemPhoto photoUrl={field.value} className="h-24 w-24 rounded-photo" />
          {field.value !== null && (
            <View className="absolute -right-2.5 -top-2">
              <IconButton
                icon={X}
                label="Remove photo"
                size="compact"
                onPress={() => field.onChange(null)}
              />
            </View>
          )}
        </View>
        <View className="flex-1 gap-2">
          {SOURCE_BUTTONS.map(({ source, ...buttonProps }) => (
            <Button
              key={source}
              {...buttonProps}
              variant="secondary"
              size="compact"
              isLoading={isPending && source === pendingSource}
              disabled={isPending && source !== pendingSource}
              onPress={() => mutate(source, { onSuccess: handleResult })}
            />
          ))}
        </View>
      </View>
      <ErrorNotice error={error} />
      {result?.status === "permission_denied" && (
        <Notice
          tone="warning"
          message="Allow camera access to take a photo."
          action={{ label: "Open Settings", onPress: openSettings }}
        />
      )}
    </View>
  );
}

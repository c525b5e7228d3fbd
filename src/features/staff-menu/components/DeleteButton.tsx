import { Button } from "@/ui";
import Trash from "lucide-react-native/icons/trash";
import { useState, type ComponentProps, type ReactNode } from "react";
import { DeletionSheet } from "./DeletionSheet";

type Props = Omit<ComponentProps<typeof DeletionSheet>, "onClose"> & { label: string };

export function DeleteButton({ label, ...sheetProps }: Props): ReactNode {
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <Button variant="danger" icon={Trash} label={label} onPress={() => setIsConfirming(true)} />
      {isConfirming && <DeletionSheet {...sheetProps} onClose={() => setIsConfirming(false)} />}
    </>
  );
}

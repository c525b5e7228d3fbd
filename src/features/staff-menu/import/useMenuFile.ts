import { ApiError, throwIfRefused } from "@/domain/api";
import { findFileSizeRefusal, parseMenuCsv, type ParsedMenuFile } from "@/domain/menu-import";
import { useServices } from "@/providers";
import { useMutation } from "@tanstack/react-query";
import { useState } from "react";

export type MenuFile = ParsedMenuFile & { name: string };

type MenuFileState = {
  menuFile: MenuFile | null;
  isReading: boolean;
  error: Error | null;
  pickFile(): void;
};

function throwUnreadableFileError(): never {
  throw new ApiError("invalid_input", "We couldn't open that file. Try choosing it again.");
}

/** Picks and parses a CSV file on the device. Cancelling the picker keeps the previous file. */
export function useMenuFile(): MenuFileState {
  const { filePicker } = useServices();
  const [menuFile, setMenuFile] = useState<MenuFile | null>(null);
  const { mutate, isPending, error } = useMutation({
    async mutationFn() {
      const file = await filePicker.pickCsvFile().catch(throwUnreadableFileError);
      if (!file) return;
      setMenuFile(null);
      throwIfRefused(findFileSizeRefusal(file.byteCount));
      const text = await file.readText().catch(throwUnreadableFileError);
      setMenuFile({ name: file.name, ...parseMenuCsv(text) });
    },
    // The preview of an earlier file would hide the error.
    onError: () => setMenuFile(null),
  });
  return { menuFile, isReading: isPending, error, pickFile: mutate };
}

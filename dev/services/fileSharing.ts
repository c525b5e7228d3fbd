import { createFileSharing, type FileSharing } from "@/services/fileSharing";
import { Platform } from "react-native";

/** The browser preview has no share sheet for files, so it downloads them. */
const browserFileSharing: FileSharing = {
  async shareCsvFile(fileName, csv) {
    const link = document.createElement("a");
    link.href = URL.createObjectURL(new Blob([csv], { type: "text/csv" }));
    link.download = fileName;
    link.click();
    URL.revokeObjectURL(link.href);
  },
};

export function createDevFileSharing(): FileSharing {
  return Platform.OS === "web" ? browserFileSharing : createFileSharing();
}

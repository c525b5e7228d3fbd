import { File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";

export type FileSharing = {
  /** Offers a CSV file in the system share sheet. Also resolves when the sheet is dismissed. */
  shareCsvFile(fileName: string, csv: string): Promise<void>;
};

export function createFileSharing(): FileSharing {
  return {
    async shareCsvFile(fileName, csv) {
      const file = new File(Paths.cache, fileName);
      file.create({ overwrite: true });
      file.write(csv);
      await shareAsync(file.uri, {
        mimeType: "text/csv",
        UTI: "public.comma-separated-values-text",
      });
    },
  };
}

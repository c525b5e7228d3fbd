import { getDocumentAsync } from "expo-document-picker";
import { File } from "expo-file-system";

/** Android labels a .csv file with any of these, depending on the app that saved it. */
const CSV_MIME_TYPES = [
  "text/csv",
  "text/comma-separated-values",
  "text/tab-separated-values",
  "text/plain",
  "application/csv",
  "application/vnd.ms-excel",
];

export type PickedFile = {
  name: string;
  byteCount: number;
  /** Decodes as UTF-8. An invalid byte becomes U+FFFD. */
  readText(): Promise<string>;
};

export type FilePicker = {
  /** Resolves to null when the user cancels. */
  pickCsvFile(): Promise<PickedFile | null>;
};

type OpenFile = (uri: string) => Promise<Pick<Blob, "size" | "arrayBuffer">>;

export function createFilePicker(openFile: OpenFile = async (uri) => new File(uri)): FilePicker {
  return {
    async pickCsvFile() {
      const { assets } = await getDocumentAsync({ type: CSV_MIME_TYPES, base64: false });
      const asset = assets?.[0];
      if (!asset) return null;

      const file = await openFile(asset.uri);
      return {
        name: asset.name,
        byteCount: file.size,
        readText: async () => new TextDecoder().decode(await file.arrayBuffer()),
      };
    },
  };
}

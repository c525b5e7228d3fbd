import { getDocumentAsync } from "expo-document-picker";
import { File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import { createFilePicker } from "./filePicker";
import { createFileSharing } from "./fileSharing";

// Files are written to the in-memory file system that expo-file-system publishes for jest-expo.
jest.mock("expo-document-picker");
jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));

test("sharing replaces an earlier file of the same name", async () => {
  const { shareCsvFile } = createFileSharing();
  await shareCsvFile("takings.csv", "first export");

  await shareCsvFile("takings.csv", "second");

  const [sharedUri] = shareAsync.mock.lastCall;
  expect(await new File(sharedUri).text()).toBe("second");
});

test("a picked file that is not UTF-8 has replacement characters", async () => {
  const file = new File(Paths.cache, "menu.csv");
  file.write(new Uint8Array(Buffer.from("£4.80", "latin1")));
  getDocumentAsync.mockResolvedValue({ assets: [{ name: "menu.csv", uri: file.uri }] });

  const pickedFile = await createFilePicker().pickCsvFile();

  expect(await pickedFile.readText()).toBe("\uFFFD4.80");
});

test("a cancelled picker resolves to null", async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await createFilePicker().pickCsvFile()).toBeNull();
});

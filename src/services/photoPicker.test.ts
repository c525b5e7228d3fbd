import { LIMITS } from "@/domain/limits";
import { ImageManipulator } from "expo-image-manipulator";
import { launchImageLibraryAsync, requestCameraPermissionsAsync } from "expo-image-picker";
import { createPhotoPicker } from "./photoPicker";

jest.mock("expo-image-manipulator", () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: "jpeg" },
}));
jest.mock("expo-image-picker", () => ({
  launchImageLibraryAsync: jest.fn(),
  requestCameraPermissionsAsync: jest.fn(),
}));

const { pickPhoto } = createPhotoPicker();

/** The fake image encodes to one byte for each pixel. */
function createFakeContext({ width, height }) {
  const saveAsync = async () => ({ base64: Buffer.alloc(width * height).toString("base64") });
  return {
    resize: (size) =>
      createFakeContext({ width: size.width, height: Math.round((height * size.width) / width) }),
    renderAsync: async () => ({ width, height, saveAsync }),
  };
}

async function pickLibraryPhoto(originalSize) {
  launchImageLibraryAsync.mockResolvedValue({ assets: [{ uri: "file:///photo.heic" }] });
  ImageManipulator.manipulate.mockReturnValue(createFakeContext(originalSize));
  return (await pickPhoto("library")).base64Images;
}

test("scales a portrait photo by its height", async () => {
  const { thumbnail } = await pickLibraryPhoto({ width: 3000, height: 4000 });

  expect(Buffer.byteLength(thumbnail, "base64")).toBe(300 * 400);
});

test("does not enlarge a small photo", async () => {
  const { large } = await pickLibraryPhoto({ width: 200, height: 100 });

  expect(Buffer.byteLength(large, "base64")).toBe(200 * 100);
});

test("scales a detailed photo until it fits the upload limit", async () => {
  const { large } = await pickLibraryPhoto({ width: 4000, height: 4000 });

  expect(Buffer.byteLength(large, "base64")).toBeLessThanOrEqual(LIMITS.photoBytes);
});

test("reports a cancelled picker", async () => {
  launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await pickPhoto("library")).toEqual({ status: "cancelled" });
});

test("reports a denied camera permission", async () => {
  requestCameraPermissionsAsync.mockResolvedValue({ granted: false });

  expect(await pickPhoto("camera")).toEqual({ status: "permission_denied" });
});

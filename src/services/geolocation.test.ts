import { getCurrentPositionAsync } from "expo-location";
import { createGeolocation } from "./geolocation";

jest.mock("expo-location", () => ({ Accuracy: {}, getCurrentPositionAsync: jest.fn() }));

const { getPosition } = createGeolocation();

function mockPosition(accuracy) {
  getCurrentPositionAsync.mockResolvedValue({
    coords: { latitude: 52.5, longitude: -1, accuracy },
  });
}

afterEach(() => jest.useRealTimers());

test("returns a position that is accurate to 65 m", async () => {
  mockPosition(65);

  expect(await getPosition()).toEqual({ lat: 52.5, lng: -1 });
});

test("returns null for an approximate position", async () => {
  mockPosition(2000);

  expect(await getPosition()).toBeNull();
});

test("returns null when location services are off", async () => {
  getCurrentPositionAsync.mockRejectedValue(new Error("Location services are disabled"));

  expect(await getPosition()).toBeNull();
});

test("returns null after 15 seconds without a position", async () => {
  jest.useFakeTimers();
  getCurrentPositionAsync.mockReturnValue(new Promise(() => undefined));

  const position = getPosition();
  await jest.advanceTimersByTimeAsync(15_000);

  expect(await position).toBeNull();
});

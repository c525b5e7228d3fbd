import { PHOTO_SIZES } from "@/domain/menu";
import { convertToMenuItemInput, listMenuItems } from "@/domain/menu-editing";
import { readFileSync } from "node:fs";
import { buildCategory, buildMenuItem } from "../../../dev/testing/builders";
import { countDocumentReads } from "../../../dev/testing/documentReads";
import { setUpMenuManager } from "../../../dev/testing/setUpMenuManager";
import { getPhotoReference } from "./photoStore";

// The test clock starts at 19:00 on 15 January.
const FIRST_RUN_TIME = "2027-01-16T04:00:30Z";
const SECOND_RUN_TIME = "2027-01-17T04:00:30Z";

const manager = setUpMenuManager([buildCategory({ active: false, items: [buildMenuItem()] })]);
const { backend } = manager;
const image = readFileSync("dev/seed/photos/har-gau.webp");

async function uploadPhoto() {
  const base64Image = image.toString("base64");
  const output = await manager.call("uploadPhoto", { thumbnail: base64Image, large: base64Image });
  return output.photoUrl;
}

async function saveMenuItemPhoto(photoUrl) {
  const [menuItem] = listMenuItems(await manager.readMenu());
  await manager.call("saveMenuItem", { ...convertToMenuItemInput(menuItem), photoUrl });
}

function runScheduledTasksAt(instant) {
  backend.clock.setNow(instant);
  return backend.reconcileOrders();
}

async function countPhotoDocuments() {
  return (await backend.firestore.collection("photos").get()).size;
}

test("deletes every size of a photo that was removed from its menu item", async () => {
  await saveMenuItemPhoto(await uploadPhoto());
  await saveMenuItemPhoto(null);

  await runScheduledTasksAt(SECOND_RUN_TIME);

  expect(await countPhotoDocuments()).toBe(0);
});

test("keeps the photo of a menu item in a hidden category", async () => {
  await saveMenuItemPhoto(await uploadPhoto());

  await runScheduledTasksAt(SECOND_RUN_TIME);

  expect(await countPhotoDocuments()).toBe(PHOTO_SIZES.length);
});

test("keeps an unsaved photo during the grace period", async () => {
  await uploadPhoto();

  await runScheduledTasksAt(FIRST_RUN_TIME);

  expect(await countPhotoDocuments()).toBe(PHOTO_SIZES.length);
});

test("restarts the grace period when the same photo is uploaded again", async () => {
  await uploadPhoto();
  backend.clock.setNow(SECOND_RUN_TIME);
  await uploadPhoto();

  await runScheduledTasksAt(SECOND_RUN_TIME);

  expect(await countPhotoDocuments()).toBe(PHOTO_SIZES.length);
});

test("deletes an unused photo that has no upload time", async () => {
  const reference = getPhotoReference(backend.firestore, "a".repeat(32), "thumbnail");
  await reference.set({ contentType: "image/webp", bytes: image });

  await runScheduledTasksAt(FIRST_RUN_TIME);

  expect(await countPhotoDocuments()).toBe(0);
});

test("reads no photo at another time of day", async () => {
  const countReads = () =>
    countDocumentReads(backend, () => runScheduledTasksAt("2027-01-17T04:01Z"));
  const baselineReadCount = await countReads();

  await uploadPhoto();

  expect(await countReads()).toBe(baselineReadCount);
});

test("refuses to save a menu item with a deleted photo", async () => {
  const photoUrl = await uploadPhoto();
  await runScheduledTasksAt(SECOND_RUN_TIME);

  await expect(saveMenuItemPhoto(photoUrl)).rejects.toThrow("We no longer have this photo.");
});

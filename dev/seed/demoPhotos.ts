import type { CallInput } from "@/domain/api";
import type { Category, MenuItem } from "@/domain/menu";
import type { ApiClient } from "@/services/apiClient";
import { createCanvas, loadImage } from "@napi-rs/canvas";
import { readFile } from "node:fs/promises";
import path from "node:path";
import { DEMO_CATEGORIES } from "./demoShop";

const THUMBNAIL_WIDTH = 400;
const THUMBNAIL_HEIGHT = 300;

async function encodePhotoSizes(menuItem: MenuItem): Promise<CallInput<"uploadPhoto">> {
  const fileName = `${menuItem.name.toLowerCase().replaceAll(" ", "-")}.webp`;
  const original = await readFile(path.join(__dirname, "photos", fileName));
  const canvas = createCanvas(THUMBNAIL_WIDTH, THUMBNAIL_HEIGHT);
  canvas
    .getContext("2d")
    .drawImage(await loadImage(original), 0, 0, THUMBNAIL_WIDTH, THUMBNAIL_HEIGHT);
  const thumbnail = await canvas.encode("webp", 80);
  return { large: original.toString("base64"), thumbnail: thumbnail.toString("base64") };
}

/** Uploads each demo picture through `managerApi`. Returns the demo categories with their photo URLs. */
export async function uploadDemoPhotos(managerApi: ApiClient): Promise<Category[]> {
  const categories = structuredClone(DEMO_CATEGORIES);
  for (const menuItem of categories.flatMap(({ items }) => items)) {
    const { photoUrl } = await managerApi.call("uploadPhoto", await encodePhotoSizes(menuItem));
    menuItem.photoUrl = photoUrl;
  }
  return categories;
}

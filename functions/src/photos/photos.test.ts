import axios from "axios";
import { readFileSync } from "node:fs";
import { setUpTestBackend } from "../../../dev/testing/setUpTestBackend";

const backend = setUpTestBackend();
const image = readFileSync("dev/seed/photos/har-gau.webp");

async function uploadImage(bytes) {
  const manager = await backend.createUser("manager");
  const base64Image = bytes.toString("base64");
  const { photoUrl } = await manager.api.call("uploadPhoto", {
    thumbnail: base64Image,
    large: base64Image,
  });
  return photoUrl;
}

function fetchPhoto(path) {
  return axios.get(`${backend.functionsUrl}${path}`, {
    responseType: "arraybuffer",
    validateStatus: null,
  });
}

test("serves the uploaded bytes", async () => {
  const photoUrl = await uploadImage(image);

  const response = await fetchPhoto(`${photoUrl}/large`);

  expect(image.equals(response.data)).toBe(true);
});

test("marks a photo as immutable", async () => {
  const photoUrl = await uploadImage(image);

  const response = await fetchPhoto(`${photoUrl}/thumbnail`);

  expect(response.headers["cache-control"]).toBe("public, max-age=31536000, immutable");
});

test("gives the same content the same URL", async () => {
  expect(await uploadImage(image)).toBe(await uploadImage(image));
});

test("refuses a file that is not a picture", async () => {
  await expect(uploadImage(Buffer.from("<html></html>"))).rejects.toThrow(
    "Choose a JPEG, PNG or WebP picture.",
  );
});

test("refuses a photo above the size limit", async () => {
  await expect(uploadImage(Buffer.concat([image, Buffer.alloc(500_000)]))).rejects.toThrow(
    "at most 500 kB",
  );
});

test("answers 404 for an unknown photo", async () => {
  const response = await fetchPhoto(`/photos/${"0".repeat(32)}/large`);

  expect(response.status).toBe(404);
});

export { expect } from "@playwright/test";
export { test } from "./fixtures";
export { captureScreen, seedDemoPhotos } from "./captureScreen";
export { presetSession } from "./session";
export { presetBasket } from "./storage";

import type { MenuItem } from "@/domain/menu";
import { listMenuItems } from "@/domain/menu-editing";
import type { FileChooser, Page } from "@playwright/test";
import type { EmulatorUser } from "../../dev/emulatorClients";
import type { TestBackend } from "../../dev/testing/testBackend";
import { pressButtons } from "./actions";
import { openBoard } from "./board";

/** Signs a new user in with `role` and opens the staff Menu tab. */
export function openStaffMenu(
  page: Page,
  backend: TestBackend,
  role: "staff" | "manager" = "manager",
): Promise<EmulatorUser> {
  return openBoard(page, backend, { role, path: "/staff/menu" });
}

export async function chooseFile(
  page: Page,
  buttonName: string,
  file: Parameters<FileChooser["setFiles"]>[0],
): Promise<void> {
  const fileChooser = page.waitForEvent("filechooser");
  await pressButtons(page, buttonName);
  await (await fileChooser).setFiles(file);
}

export function chooseCsvFile(page: Page, buttonName: string, text: string): Promise<void> {
  return chooseFile(page, buttonName, {
    name: "menu.csv",
    mimeType: "text/csv",
    buffer: Buffer.from(text),
  });
}

export async function readMenuItem(
  backend: TestBackend,
  name: string,
): Promise<MenuItem | undefined> {
  const { changedCategories } = await backend.api.call("getMenu", { categoryVersions: {} });
  return listMenuItems(changedCategories).find((menuItem) => menuItem.name === name);
}

import type { Role } from "@/domain/accounts";
import type { MenuItem } from "@/domain/menu";
import { listMenuItems } from "@/domain/menu-editing";
import type { FileChooser, Locator, Page } from "@playwright/test";
import type { EmulatorUser } from "../../dev/emulatorClients";
import type { TestBackend } from "../../dev/testing/testBackend";
import { presetSession } from "./session";

/** Signs a new user in with `role` and opens the staff Menu tab. */
export async function openStaffMenu(
  page: Page,
  backend: TestBackend,
  role: Role = "manager",
): Promise<EmulatorUser> {
  const user = await backend.createUser(role);
  await presetSession(page, user);
  await page.goto("/staff/menu");
  return user;
}

/** Presses buttons in sequence. A string matches the whole accessible name. */
export async function pressButtons(
  scope: Page | Locator,
  ...names: (string | RegExp)[]
): Promise<void> {
  for (const name of names) await scope.getByRole("button", { name, exact: true }).click();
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

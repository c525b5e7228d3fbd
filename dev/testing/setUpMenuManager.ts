import type { Category } from "@/domain/menu";
import type { ApiClient } from "@/services/apiClient";
import { setUpTestBackend } from "./setUpTestBackend";
import type { TestBackend } from "./testBackend";

type MenuManager = ApiClient & { backend: TestBackend; readMenu(): Promise<Category[]> };

/** Registers Jest hooks that give each test a backend with `categories`, and a signed-in manager. */
export function setUpMenuManager(categories: Category[] = []): MenuManager {
  const backend = setUpTestBackend();
  let api: ApiClient;
  beforeEach(async () => {
    await backend.seed({ categories });
    ({ api } = await backend.createUser("manager"));
  });
  return {
    backend,
    call: (name, input) => api.call(name, input),
    async readMenu() {
      const { changedCategories } = await api.call("getStaffMenu", { categoryVersions: {} });
      return changedCategories;
    },
  };
}

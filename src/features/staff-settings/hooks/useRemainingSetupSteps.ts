import { listRemainingSetupSteps, type SetupStep } from "@/domain/settings";
import { useMenuQuery } from "@/features/menu";
import { useShopQuery } from "@/features/shop";

type SetupQuery = {
  data: SetupStep[] | undefined;
  error: Error | null;
  refetch(): Promise<unknown>;
};

/** `data` is undefined until both the settings and the menu have loaded. */
export function useRemainingSetupSteps(): SetupQuery {
  const shopQuery = useShopQuery();
  const menuQuery = useMenuQuery();
  return {
    data:
      shopQuery.data &&
      menuQuery.data &&
      listRemainingSetupSteps(shopQuery.data.settings, menuQuery.data.menuIndex.size),
    error: shopQuery.error ?? menuQuery.error,
    refetch: () => Promise.all([shopQuery.refetch(), menuQuery.refetch()]),
  };
}

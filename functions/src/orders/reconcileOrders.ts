import type { Dependencies } from "../dependencies";

export async function reconcileOrders(dependencies: Dependencies): Promise<void> {}

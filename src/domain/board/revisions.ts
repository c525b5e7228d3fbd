import type { Order } from "../orders";

/** Returns `knownOrder` itself unless `receivedOrder` is newer, so unchanged orders keep identity. */
export function selectLatestRevision(knownOrder: Order | undefined, receivedOrder: Order): Order {
  return knownOrder && knownOrder.revision >= receivedOrder.revision ? knownOrder : receivedOrder;
}

/** Returns the union of both lists, with the latest revision of each order. */
export function mergeOrders(knownOrders: Order[], receivedOrders: Order[]): Order[] {
  const ordersById = new Map(knownOrders.map((order) => [order.id, order]));
  for (const order of receivedOrders) {
    ordersById.set(order.id, selectLatestRevision(ordersById.get(order.id), order));
  }
  return [...ordersById.values()];
}

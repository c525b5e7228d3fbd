import fc from "fast-check";
import { buildOrder } from "../../../dev/testing/builders";
import { mergeOrders } from "./revisions";

test("adds an unknown order", () => {
  const [knownOrder, receivedOrder] = [buildOrder(), buildOrder()];

  expect(mergeOrders([knownOrder], [receivedOrder])).toEqual([knownOrder, receivedOrder]);
});

test("keeps the identity of an order whose revision is unchanged", () => {
  const knownOrder = buildOrder();

  expect(mergeOrders([knownOrder], [{ ...knownOrder }])[0]).toBe(knownOrder);
});

test("ends on the highest revision in any order of arrival", () => {
  const order = buildOrder();
  const revisionLists = fc.array(fc.integer({ min: 1, max: 20 }), { minLength: 1 });

  fc.assert(
    fc.property(revisionLists, (revisions) => {
      const mergedOrders = revisions.reduce(
        (knownOrders, revision) => mergeOrders(knownOrders, [{ ...order, revision }]),
        [],
      );

      expect(mergedOrders).toEqual([{ ...order, revision: Math.max(...revisions) }]);
    }),
    { seed: 1 },
  );
});

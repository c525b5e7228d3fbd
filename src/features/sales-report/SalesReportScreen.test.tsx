import { screen } from "@testing-library/react-native";
import { buildOrder } from "../../../dev/testing/builders";
import { buildSalesReport } from "../../../dev/testing/buildSalesReport";
import { renderApp } from "../../../dev/testing/renderApp";
import { pressControl } from "../../../dev/testing/screenActions";

const ORDERS = [
  buildOrder({ status: "completed", paymentStatus: "paid", totalPence: 1000 }),
  buildOrder({
    status: "completed",
    paymentStatus: "paid",
    paymentMethod: "card",
    totalPence: 2500,
  }),
];

function renderSalesReport({ currentOrders = ORDERS, ...options } = {}) {
  return renderApp("/staff/sales-report", {
    role: "manager",
    handlers: {
      getSalesReport: ({ dayCount }) => buildSalesReport({ dayCount, currentOrders }),
      exportSales: ({ dayCount }) => ({ fileName: `takings-${dayCount}.csv`, csv: "Order" }),
    },
    ...options,
  });
}

test("shows the order count and the average", async () => {
  await renderSalesReport();

  expect(await screen.findByText("2 orders · £17.50 average")).toBeOnTheScreen();
});

test("gives each bar its figures as an accessible name", async () => {
  await renderSalesReport();

  expect(await screen.findByLabelText("Fri 15 Jan: £35.00 from 2 orders")).toBeOnTheScreen();
});

test("shows an empty state before the first order", async () => {
  await renderSalesReport({ currentOrders: [] });

  expect(await screen.findByText("No takings yet")).toBeOnTheScreen();
});

test("is closed to staff", async () => {
  await renderSalesReport({ role: "staff" });

  expect(await screen.findByText("Managers only")).toBeOnTheScreen();
});

test("shares the export of the selected period", async () => {
  const { fileSharing } = await renderSalesReport();

  await pressControl("30 days", "radio");
  await pressControl("Export");

  expect(fileSharing.shareCsvFile).toHaveBeenCalledWith("takings-30.csv", "Order");
});

test("says when the share sheet fails", async () => {
  const fileSharing = { shareCsvFile: jest.fn().mockRejectedValue(new Error("Disk full")) };
  await renderSalesReport({ services: { fileSharing } });

  await pressControl("Export");

  expect(
    await screen.findByText("We couldn't share the file. Please try again."),
  ).toBeOnTheScreen();
});

export * from "./alerts";
export * from "./columns";
export * from "./kitchenTicket";
export * from "./lineAllergens";
export * from "./nextStep";
export * from "./readyTime";
export * from "./revisions";
export * from "./termination";
export { describeOrderTiming, formatInlineTime, isOrderOverdue } from "./timing";

export { CustomerTabs } from "./CustomerTabs";
export { RootLayout } from "./RootLayout";
export { ManagerLayout, StaffLayout } from "./StaffLayout";
export { StaffTabs } from "./StaffTabs";
export { startApp } from "./startApp";

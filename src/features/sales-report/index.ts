export { SalesReportScreen } from "./SalesReportScreen";

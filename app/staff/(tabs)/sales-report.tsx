export { SalesReportScreen as default } from "@/features/sales-report";

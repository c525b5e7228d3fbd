export * from "./parseMenuCsv";
export * from "./planMenuImport";
export { importRowSchema, type InvalidRow, type ParsedMenuFile } from "./schemas";

export * from "./planReorder";

export * from "./refusals";

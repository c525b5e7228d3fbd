import { createPrinter, type Printer } from "@/services/printer";

export function createDevPrinter(): Printer {
  return createPrinter();
}

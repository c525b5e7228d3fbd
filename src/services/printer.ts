export type Printer = object;

export function createPrinter(): Printer {
  return {};
}

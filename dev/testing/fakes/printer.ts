import type { Printer } from "@/services/printer";

export type FakePrinter = Printer & { printedDocuments: string[] };

export function createFakePrinter(): FakePrinter {
  const printedDocuments: string[] = [];
  return { printedDocuments, printHtml: async (html) => void printedDocuments.push(html) };
}

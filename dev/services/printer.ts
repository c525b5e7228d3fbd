import { createPrinter, type Printer } from "@/services/printer";
import { Platform } from "react-native";

/** In a browser expo-print ignores `html` and prints the app, so the ticket opens in a window. */
const previewPrinter: Printer = {
  async printHtml(html) {
    const url = URL.createObjectURL(new Blob([html], { type: "text/html" }));
    window.open(url, "_blank", "width=320,height=720");
  },
};

export function createDevPrinter(): Printer {
  return Platform.OS === "web" ? previewPrinter : createPrinter();
}

import importedPostcodes from "./importedPostcodes.json";
import { postcodeAreaSchema, type PostcodeArea } from "./postcodeArea";

/** The output of `npm run import:area`, or null before the first import. */
export const bundledPostcodeArea: PostcodeArea | null = postcodeAreaSchema
  .nullable()
  .parse(importedPostcodes);

import { readdirSync, readFileSync } from "node:fs";
import path from "node:path";

// Fails when a production bundle holds a module from dev/, e2e/ or bench/, going by its source map.

const DEVELOPMENT_SOURCE = /^[./]*(dev|e2e|bench)\//;
const PRODUCTION_SOURCE = /^[./]*src\/domain\//;
const BUNDLE_DIRECTORIES = [
  "dist/_expo/static/js/ios",
  "dist/_expo/static/js/android",
  "functions/lib",
];

function listBundledSources(directory: string): string[] {
  return readdirSync(directory)
    .filter((fileName) => fileName.endsWith(".map"))
    .flatMap(
      (fileName) => JSON.parse(readFileSync(path.join(directory, fileName), "utf8")).sources,
    );
}

for (const directory of BUNDLE_DIRECTORIES) {
  const sources = listBundledSources(directory);
  if (!sources.some((source) => PRODUCTION_SOURCE.test(source))) {
    throw new Error(`Source map lists no project source: directory=${directory}`);
  }
  const developmentSources = sources.filter((source) => DEVELOPMENT_SOURCE.test(source));
  if (developmentSources.length > 0) {
    throw new Error(
      `Bundle holds development code: directory=${directory}, sources=${developmentSources.join()}`,
    );
  }
  console.log(`${directory}: ${sources.length} modules, none from dev/`);
}

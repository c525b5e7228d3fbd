import { importArea } from "./importArea";
import { InputError } from "./InputError";
import { parseOptions, USAGE, type ImportOptions } from "./options";

function readOptions(args: string[]): ImportOptions {
  if (args.includes("--help")) {
    console.log(USAGE);
    process.exit(0);
  }
  try {
    return parseOptions(args);
  } catch (error) {
    console.error(`${(error as Error).message}\n\n${USAGE}`);
    process.exit(2);
  }
}

importArea(readOptions(process.argv.slice(2)), console.log).catch((error: unknown) => {
  console.error(error instanceof InputError ? `${error.message}\nNo output was changed.` : error);
  process.exitCode = 1;
});

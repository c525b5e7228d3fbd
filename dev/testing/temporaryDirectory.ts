import { mkdtempSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";

type TemporaryDirectory = {
  getPath(relativePath?: string): string;
  /** Returns the file's path. */
  writeFile(fileName: string, content: string | Buffer): string;
};

/** Gives each test of the file an empty directory. */
export function setUpTemporaryDirectory(): TemporaryDirectory {
  let directory = "";
  beforeEach(() => {
    directory = mkdtempSync(join(tmpdir(), "lantern-lane-"));
  });
  afterEach(() => rmSync(directory, { recursive: true }));

  return {
    getPath: (relativePath = "") => join(directory, relativePath),
    writeFile(fileName, content) {
      writeFileSync(join(directory, fileName), content);
      return join(directory, fileName);
    },
  };
}

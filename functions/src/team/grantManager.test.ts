import { execFile } from "node:child_process";
import { promisify } from "node:util";
import { connectEmulatorFirestore, emulatorAuth } from "../../../dev/emulatorClients";
import { DEV_PROJECT_ID } from "../../../dev/environment";
import { generateEmailAddress } from "../../../dev/testing/testBackend";
import { getProfileReference } from "../accounts/profileStore";

/** Importing `emulatorClients` points `process.env` at the emulators. */
function runGrantManager(...commandArguments) {
  return promisify(execFile)(
    process.execPath,
    ["--import", "tsx", "scripts/grantManager.ts", ...commandArguments],
    { env: process.env },
  );
}

async function deleteUser(userId) {
  const firestore = connectEmulatorFirestore(DEV_PROJECT_ID);
  await getProfileReference(firestore, userId).delete();
  await firestore.terminate();
  await emulatorAuth.deleteUser(userId);
}

test("the command makes a manager of a new address", async () => {
  const email = generateEmailAddress("owner");

  await runGrantManager(email, "--project", DEV_PROJECT_ID);

  const { uid, customClaims } = await emulatorAuth.getUserByEmail(email);
  await deleteUser(uid);
  expect(customClaims).toEqual({ role: "manager" });
});

test("the command prints its usage for a malformed address", async () => {
  await expect(runGrantManager("owner")).rejects.toMatchObject({
    code: 1,
    stderr: expect.stringContaining("Usage: npm run grant:manager"),
  });
});

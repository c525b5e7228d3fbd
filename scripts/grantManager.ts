import { emailSchema } from "@/domain/accounts";
import { deleteApp, initializeApp } from "firebase-admin/app";
import { getAuth } from "firebase-admin/auth";
import { getFirestore } from "firebase-admin/firestore";
import { parseArgs } from "node:util";
import { grantRole } from "../functions/src/team/handlers";

const USAGE = "Usage: npm run grant:manager -- <email> [--project <projectId>]";

function parseCommandLine(): { email: string; projectId: string } {
  const { positionals, values } = parseArgs({
    allowPositionals: true,
    options: { project: { type: "string" } },
  });
  const { data: email } = emailSchema.safeParse(positionals[0]);
  if (!email || positionals.length > 1) {
    throw new Error(
      `Expected one email address: arguments=${JSON.stringify(positionals)}\n${USAGE}`,
    );
  }
  const projectId =
    values.project ?? process.env.GOOGLE_CLOUD_PROJECT ?? process.env.GCLOUD_PROJECT;
  if (!projectId)
    throw new Error(`Missing project id: pass --project or set GOOGLE_CLOUD_PROJECT\n${USAGE}`);
  return { email, projectId };
}

async function grantManager(): Promise<void> {
  const { email, projectId } = parseCommandLine();
  const app = initializeApp({ projectId });
  await grantRole(
    { firestore: getFirestore(app), auth: getAuth(app), clock: { getNow: () => new Date() } },
    { email, role: "manager" },
  );
  await deleteApp(app);
  console.log(`Granted the manager role: email=${email}, projectId=${projectId}`);
}

grantManager().catch((error: Error) => {
  console.error(error.message);
  process.exit(1);
});

import { defineSecret, defineString } from "firebase-functions/params";
import { z } from "zod";

const requiredText = z.string().min(1);

const parametersSchema = z.object({
  SMTP_HOST: requiredText,
  SMTP_PORT: z.coerce.number().int().positive(),
  SMTP_USER: requiredText,
  MAIL_SENDER_ADDRESS: z.email(),
  WEB_API_KEY: requiredText,
  IOS_BUNDLE_ID: requiredText,
  APNS_TEAM_ID: requiredText,
  APNS_KEY_ID: requiredText,
  APNS_ENVIRONMENT: z.enum(["production", "sandbox"]),
});

const secretsSchema = z.object({
  HASH_KEY: z.string().min(32),
  SMTP_PASSWORD: requiredText,
  APNS_PRIVATE_KEY: requiredText,
});

const configurationSchema = parametersSchema.extend(secretsSchema.shape);
export type Configuration = z.infer<typeof configurationSchema>;

/** Declares every variable to the Firebase CLI, which then refuses to deploy without it. */
export function declareConfiguration(): { secrets: ReturnType<typeof defineSecret>[] } {
  for (const name of Object.keys(parametersSchema.shape)) defineString(name);
  return { secrets: Object.keys(secretsSchema.shape).map((name) => defineSecret(name)) };
}

export function readConfiguration(): Configuration {
  const result = configurationSchema.safeParse(process.env);
  if (result.success) return result.data;

  const names = result.error.issues.map(({ path }) => path.join());
  throw new Error(
    `Missing or invalid configuration: names=${names.join()}. See docs/deployment.md.`,
  );
}

import { generateKeyPairSync } from "node:crypto";
import * as productionFunctions from ".";
import { readConfiguration } from "./configuration";
import { createProductionDependencies } from "./productionDependencies";

const { privateKey } = generateKeyPairSync("ec", { namedCurve: "P-256" });

const ENVIRONMENT = {
  GCLOUD_PROJECT: "demo-production-entry",
  METADATA_SERVER_DETECTION: "none",
  SMTP_HOST: "127.0.0.1",
  SMTP_PORT: "465",
  SMTP_USER: "shop",
  SMTP_PASSWORD: "password",
  MAIL_SENDER_ADDRESS: "orders@example.com",
  WEB_API_KEY: "api-key",
  IOS_BUNDLE_ID: "uk.co.lanternlane.app",
  APNS_TEAM_ID: "TEAM",
  APNS_KEY_ID: "KEY",
  APNS_ENVIRONMENT: "sandbox",
  APNS_PRIVATE_KEY: privateKey.export({ type: "pkcs8", format: "pem" }),
  HASH_KEY: "k".repeat(32),
};

afterEach(() => jest.restoreAllMocks());

test("exports the three production functions and no other", () => {
  expect(Object.keys(productionFunctions).sort()).toEqual(["api", "photos", "reconcileOrders"]);
});

test.each(Object.entries(productionFunctions))("%s has an instance cap", (_name, cloudFunction) => {
  expect(cloudFunction.__endpoint.maxInstances).toBeLessThanOrEqual(5);
});

test("names a missing variable", () => {
  jest.replaceProperty(process, "env", { ...ENVIRONMENT, SMTP_HOST: undefined });

  expect(readConfiguration).toThrow("names=SMTP_HOST");
});

test("a complete configuration yields dependencies without a payment gateway", () => {
  jest.replaceProperty(process, "env", ENVIRONMENT);

  expect(createProductionDependencies(readConfiguration()).paymentGateway).toBeNull();
});

import express from "express";
import { once } from "node:events";
import { LOOPBACK_HOST } from "../../../dev/environment";
import { createAppleTokenRevoker } from "./appleTokenRevoker";

const REVOCATION = { authorisationCode: "apple-code", idToken: "firebase-id-token" };

let server;
let receivedRequest;

/** Starts a fake Identity Toolkit that answers with `status`, and returns a revoker that calls it. */
async function startIdentityToolkit(status) {
  server = express()
    .use(express.json(), ({ method, path, headers, body }, response) => {
      receivedRequest = { method, path, headers, body };
      response.status(status).json({});
    })
    .listen(0, LOOPBACK_HOST);
  await once(server, "listening");
  return createAppleTokenRevoker(
    { firebaseApiKey: "test-api-key", iosBundleId: "uk.co.lanternlane.app" },
    `http://${LOOPBACK_HOST}:${server.address().port}`,
  );
}

afterEach(() => server.close().closeAllConnections());

test("posts the authorisation code to the revocation endpoint", async () => {
  const revoker = await startIdentityToolkit(200);

  await revoker.revokeToken(REVOCATION);

  expect(receivedRequest).toMatchObject({
    method: "POST",
    path: "/v2/accounts:revokeToken",
    headers: {
      "x-goog-api-key": "test-api-key",
      "x-ios-bundle-identifier": "uk.co.lanternlane.app",
    },
    body: {
      providerId: "apple.com",
      tokenType: "CODE",
      token: "apple-code",
      idToken: "firebase-id-token",
    },
  });
});

test("rejects when the endpoint refuses", async () => {
  const revoker = await startIdentityToolkit(400);

  await expect(revoker.revokeToken(REVOCATION)).rejects.toThrow("status=400");
});

import express from "express";
import { once } from "node:events";
import { createApiClient } from "./apiClient";

let server;

async function connectClient(handleRequest, options = {}) {
  server = express().use(handleRequest).listen(0, "127.0.0.1");
  await once(server, "listening");
  return createApiClient({
    functionsUrl: `http://127.0.0.1:${server.address().port}`,
    getIdToken: async (forceRefresh) => (forceRefresh ? "refreshed-token" : "cached-token"),
    ...options,
  });
}

afterEach(() => server.close().closeAllConnections());

test("sends the ID token", async () => {
  const api = await connectClient((request, response) =>
    response.json({ result: request.get("authorization") }),
  );

  expect(await api.call("getProfile", {})).toBe("Bearer cached-token");
});

test("refreshes a token that the server rejects", async () => {
  const api = await connectClient((request, response) =>
    request.get("authorization") === "Bearer refreshed-token"
      ? response.json({ result: "accepted" })
      : response.sendStatus(401),
  );

  expect(await api.call("getProfile", {})).toBe("accepted");
});

test("passes on the server's refusal", async () => {
  const error = { message: "We're closed right now.", details: { errorCode: "shop_closed" } };
  const api = await connectClient((_request, response) => response.status(400).json({ error }));

  await expect(api.call("getSettings", {})).rejects.toMatchObject({
    errorCode: "shop_closed",
    message: error.message,
  });
});

test("times out when the server does not answer", async () => {
  const api = await connectClient(() => undefined, { timeoutMs: 50 });

  await expect(api.call("getSettings", {})).rejects.toMatchObject({ errorCode: "timeout" });
});

test("times out when the token refresh does not finish", async () => {
  const api = await connectClient((_request, response) => response.json({ result: null }), {
    getIdToken: () => new Promise(() => undefined),
    timeoutMs: 50,
  });

  await expect(api.call("getSettings", {})).rejects.toMatchObject({ errorCode: "timeout" });
});

test.each([
  ["a dropped connection", (request) => request.socket.destroy()],
  ["a proxy's error page", (_request, response) => response.status(502).send("Bad gateway")],
  ["a captive portal's page", (_request, response) => response.send("<html>Log in</html>")],
])("reports %s as unreachable", async (_title, handleRequest) => {
  const api = await connectClient(handleRequest);

  await expect(api.call("getSettings", {})).rejects.toMatchObject({ errorCode: "unreachable" });
});

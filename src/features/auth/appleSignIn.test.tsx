import { screen, waitFor } from "@testing-library/react-native";
import { buildProfile } from "../../../dev/testing/builders";
import { createFakeAppleSignIn } from "../../../dev/testing/fakes/appleSignIn";
import { renderApp } from "../../../dev/testing/renderApp";
import { pressControl } from "../../../dev/testing/screenActions";

let handlers;

beforeEach(() => {
  handlers = { updateProfile: jest.fn((changes) => buildProfile(changes)) };
});

async function continueWithApple(overrides = {}) {
  await renderApp("/sign-in", {
    handlers,
    services: { appleSignIn: createFakeAppleSignIn(overrides) },
  });
  await pressControl("Continue with Apple");
}

test("saves Apple's name to a profile that has none", async () => {
  handlers.getProfile = () => buildProfile({ name: "" });

  await continueWithApple();

  expect(handlers.updateProfile).toHaveBeenCalledWith({ name: "Alex Appleseed" });
});

test("keeps the name of an existing profile", async () => {
  await continueWithApple();

  await waitFor(() => expect(screen).toHavePathname("/"));
  expect(handlers.updateProfile).not.toHaveBeenCalled();
});

test("shows no error when the prompt is cancelled", async () => {
  await continueWithApple({ requestCredential: async () => null });

  expect(screen.getByRole("button", { name: "Continue with Apple" })).toBeOnTheScreen();
  expect(screen.queryByText(/didn't work/)).toBeNull();
});

test("suggests email when the prompt fails", async () => {
  await continueWithApple({ requestCredential: () => Promise.reject(new Error("Unknown")) });

  expect(screen.getByText(/didn't work. Try again, or use your email/)).toBeOnTheScreen();
});

test("is absent on a device without it", async () => {
  await renderApp("/sign-in", {
    services: { appleSignIn: createFakeAppleSignIn({ isAvailable: false }) },
  });

  expect(await screen.findByLabelText("Email address")).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: "Continue with Apple" })).toBeNull();
});

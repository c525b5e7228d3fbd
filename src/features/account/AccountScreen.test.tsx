import { ApiError } from "@/domain/api";
import { act, screen, waitFor } from "@testing-library/react-native";
import { buildProfile, buildSettings } from "../../../dev/testing/builders";
import {
  createFakeAppleSignIn,
  FAKE_APPLE_CREDENTIAL,
} from "../../../dev/testing/fakes/appleSignIn";
import { createFakeAuthentication } from "../../../dev/testing/fakes/authentication";
import { createFakePushNotifications } from "../../../dev/testing/fakes/pushNotifications";
import { renderApp } from "../../../dev/testing/renderApp";
import { fillField, pressControl } from "../../../dev/testing/screenActions";

let handlers;

beforeEach(() => {
  handlers = {
    updateProfile: jest.fn((changes) => buildProfile(changes)),
    deleteAccount: jest.fn(() => ({ needsManualAppleRevocation: false })),
  };
});

function renderSignedIn(url, options = {}) {
  return renderApp(url, { role: "customer", handlers, ...options });
}

describe("Account", () => {
  test("shows a customer their profile without staff mode", async () => {
    await renderSignedIn("/account");

    expect(await screen.findByText("07700 900123")).toBeOnTheScreen();
    expect(screen.queryByText("Staff mode")).toBeNull();
  });

  test("opens staff mode for staff", async () => {
    await renderSignedIn("/account", { role: "staff" });

    await pressControl(/^Staff mode/);

    expect(screen).toHavePathname("/staff");
  });

  test("refreshes the ID token when the profile has another role", async () => {
    const authentication = createFakeAuthentication("customer");
    const getIdToken = jest.spyOn(authentication, "getIdToken");
    handlers.getProfile = () => buildProfile({ role: "staff" });

    await renderSignedIn("/account", { services: { authentication } });

    await waitFor(() => expect(getIdToken).toHaveBeenCalledWith(true));
  });

  test("signs out when the account was deleted on another device", async () => {
    handlers.getProfile = () => Promise.reject(new ApiError("account_deleted", "Deleted."));

    await renderSignedIn("/account");

    expect(await screen.findByText("Sign in to order")).toBeOnTheScreen();
  });

  test("unregisters the push token before it signs out", async () => {
    handlers.unregisterPushToken = jest.fn(() => ({}));
    const { authentication } = await renderSignedIn("/account", {
      services: { pushNotifications: createFakePushNotifications({ permission: "granted" }) },
    });
    const signOut = jest.spyOn(authentication, "signOut");

    await pressControl("Sign out");
    await pressControl("Sign out");

    expect(handlers.unregisterPushToken.mock.invocationCallOrder[0]).toBeLessThan(
      signOut.mock.invocationCallOrder[0],
    );
  });

  test("opens the data page while signed out", async () => {
    await renderApp("/account");

    await pressControl(/^Your data/);

    expect(screen.getByRole("heading", { name: "What we keep" })).toBeOnTheScreen();
  });
});

describe("Shop information", () => {
  test("lists a week of hours with its closed date", async () => {
    await renderApp("/shop-information", {
      settings: buildSettings({ closedDates: ["2027-01-18"] }),
    });

    expect(await screen.findAllByText("17:00–01:00")).toHaveLength(6);
    expect(screen.getByText("Closed on 18 Jan")).toBeOnTheScreen();
  });
});

describe("Your details", () => {
  async function editPhoneNumber(text) {
    await renderSignedIn("/profile");
    await fillField("Phone number", text);
  }

  test("saves the details and closes", async () => {
    await editPhoneNumber("07700 900456");

    await pressControl("Save details");

    expect(handlers.updateProfile).toHaveBeenCalledWith({ name: "Sam", phone: "+447700900456" });
    expect(screen).not.toHavePathname("/profile");
  });

  test("keeps the typed text after a failed save", async () => {
    handlers.updateProfile.mockRejectedValue(new ApiError("internal", "That didn't save."));
    await editPhoneNumber("07700 900456");

    await pressControl("Save details");

    expect(screen.getByText("That didn't save.")).toBeOnTheScreen();
    expect(screen.getByLabelText("Phone number")).toHaveDisplayValue("07700 900456");
  });

  test("asks before it discards a change", async () => {
    await editPhoneNumber("07700 900456");

    await pressControl("Back");

    expect(screen.getByText("Discard your changes?")).toBeOnTheScreen();
  });
});

describe("Your allergies", () => {
  test("saves the chosen allergies", async () => {
    await renderSignedIn("/allergies");

    await pressControl("Peanuts", "checkbox");
    await pressControl("Save allergies");

    expect(handlers.updateProfile).toHaveBeenCalledWith({ allergies: ["peanuts"] });
  });

  test("does not show the next account a save that finished after sign-out", async () => {
    let resolveCall;
    handlers.updateProfile.mockReturnValue(new Promise((resolve) => (resolveCall = resolve)));
    const { authentication } = await renderSignedIn("/allergies");
    await pressControl("Save allergies");
    await act(() => authentication.signOut());
    await act(async () => resolveCall(buildProfile({ allergies: ["peanuts"] })));

    await act(() => authentication.signInWithCustomToken("next-account"));

    expect(await screen.findByRole("checkbox", { name: "Peanuts" })).not.toBeChecked();
  });
});

describe("Delete account", () => {
  const appleRefusal = new ApiError("apple_authorisation_required", "Confirm with Apple.");

  async function confirmDeletion(services = {}) {
    await renderSignedIn("/delete-account", { services });
    await pressControl("Delete my account");
    await pressControl("Delete for good");
  }

  test("returns to Account, signed out", async () => {
    await confirmDeletion();

    expect(await screen.findByText("Sign in to order")).toBeOnTheScreen();
  });

  test("shows the server's refusal", async () => {
    handlers.deleteAccount.mockRejectedValue(new ApiError("order_in_progress", "Not yet."));

    await confirmDeletion();

    expect(screen.getByText("Not yet.")).toBeOnTheScreen();
  });

  test("sends a new Apple authorisation code when the server asks for one", async () => {
    handlers.deleteAccount.mockRejectedValueOnce(appleRefusal);

    await confirmDeletion();

    expect(handlers.deleteAccount).toHaveBeenLastCalledWith({
      isAppleSignInAvailable: true,
      appleAuthorisationCode: FAKE_APPLE_CREDENTIAL.authorisationCode,
    });
  });

  test("keeps the account when Apple's prompt is cancelled", async () => {
    handlers.deleteAccount.mockRejectedValueOnce(appleRefusal);

    await confirmDeletion({
      appleSignIn: createFakeAppleSignIn({ requestCredential: async () => null }),
    });

    expect(handlers.deleteAccount).toHaveBeenCalledTimes(1);
    expect(screen).toHavePathname("/delete-account");
  });
});

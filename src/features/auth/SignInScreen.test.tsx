import { ApiError } from "@/domain/api";
import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { renderApp } from "../../../dev/testing/renderApp";
import { advanceTime, fillField, pressControl } from "../../../dev/testing/screenActions";

const EMAIL = "sam@example.com";
const CODE = "481902";

let handlers;

beforeEach(() => {
  handlers = {
    requestCode: jest.fn(() => ({ resendAfterSeconds: 30 })),
    verifyCode: jest.fn(() => ({ customToken: "custom-token" })),
  };
});

async function submitEmail(email = EMAIL) {
  await fillField("Email address", email);
  await pressControl("Email me a code");
}

async function openCodeStep(url = "/sign-in") {
  await renderApp(url, { handlers });
  await submitEmail();
  return screen.findByLabelText("Six-digit code");
}

function waitForPathname(pathname) {
  return waitFor(() => expect(screen).toHavePathname(pathname));
}

describe("email step", () => {
  test("requests a code for the normalised address", async () => {
    await renderApp("/sign-in", { handlers });

    await submitEmail(" Sam@Example.com ");

    expect(await screen.findByText(EMAIL)).toBeOnTheScreen();
    expect(handlers.requestCode).toHaveBeenCalledWith({ email: EMAIL });
  });

  test("refuses a malformed address without a call", async () => {
    await renderApp("/sign-in", { handlers });

    await submitEmail("sam@");

    expect(await screen.findByText(/^Enter an email address/)).toBeOnTheScreen();
    expect(handlers.requestCode).not.toHaveBeenCalled();
  });

  test("keeps the address when the mail fails", async () => {
    handlers.requestCode.mockRejectedValue(
      new ApiError("mail_unavailable", "We couldn't send it."),
    );
    await renderApp("/sign-in", { handlers });

    await submitEmail();

    expect(await screen.findByText("We couldn't send it.")).toBeOnTheScreen();
    expect(screen.getByLabelText("Email address")).toHaveDisplayValue(EMAIL);
  });

  test("offers to enter an earlier code when rate limited", async () => {
    handlers.requestCode.mockRejectedValue(new ApiError("rate_limited", "Try again later."));
    await renderApp("/sign-in", { handlers });
    await submitEmail();

    await pressControl("Enter code");

    expect(await screen.findByLabelText("Six-digit code")).toBeOnTheScreen();
  });
});

describe("code step", () => {
  test("submits on the sixth digit only", async () => {
    const codeField = await openCodeStep();

    fireEvent.changeText(codeField, CODE.slice(0, 5));
    fireEvent.changeText(codeField, CODE);

    await waitForPathname("/");
    expect(handlers.verifyCode.mock.calls).toEqual([[{ email: EMAIL, code: CODE }]]);
  });

  test("clears an incorrect code", async () => {
    handlers.verifyCode.mockRejectedValue(new ApiError("code_incorrect", "That code isn't right."));
    const codeField = await openCodeStep();

    fireEvent.changeText(codeField, CODE);

    expect(await screen.findByText("That code isn't right.")).toBeOnTheScreen();
    expect(codeField).toHaveDisplayValue("");
  });

  test("retries the same code after a timeout", async () => {
    handlers.verifyCode.mockRejectedValueOnce(new ApiError("timeout", "This is taking too long."));
    fireEvent.changeText(await openCodeStep(), CODE);

    await pressControl("Try again");

    await waitForPathname("/");
    expect(handlers.verifyCode).toHaveBeenNthCalledWith(2, { email: EMAIL, code: CODE });
  });

  test("retries a failed sign-in without sending the used code again", async () => {
    const { authentication } = await renderApp("/sign-in", { handlers });
    jest
      .spyOn(authentication, "signInWithCustomToken")
      .mockRejectedValueOnce(new ApiError("unreachable", "Check your connection."));
    await submitEmail();
    await fillField("Six-digit code", CODE);

    await pressControl("Try again");

    await waitForPathname("/");
    expect(handlers.verifyCode).toHaveBeenCalledTimes(1);
  });

  test("replaces the code boxes with the lockout message", async () => {
    handlers.verifyCode.mockRejectedValue(new ApiError("locked_out", "Try again in 15 minutes."));

    fireEvent.changeText(await openCodeStep(), CODE);

    expect(await screen.findByText("Try again in 15 minutes.")).toBeOnTheScreen();
    expect(screen.queryByLabelText("Six-digit code")).toBeNull();
  });

  test("counts time spent in the background towards the resend", async () => {
    await openCodeStep();

    jest.setSystemTime(Date.now() + 20_000);

    expect(await screen.findByText("Send a new code in 0:10")).toBeOnTheScreen();
  });

  test("sends a new code after the countdown", async () => {
    await openCodeStep();
    await advanceTime(30_000);

    await pressControl("Send a new code");

    expect(await screen.findByText(/^We sent a new code/)).toBeOnTheScreen();
    expect(screen.getByText("Send a new code in 0:30")).toBeOnTheScreen();
  });

  test("goes back to the email step with the address kept", async () => {
    await openCodeStep();

    await pressControl("Back");

    expect(await screen.findByLabelText("Email address")).toHaveDisplayValue(EMAIL);
  });
});

describe("after signing in", () => {
  test("returns to the previous screen", async () => {
    await renderApp("/account", { handlers });
    await pressControl("Sign in");
    await submitEmail();

    await fillField("Six-digit code", CODE);

    expect(await screen.findByRole("button", { name: "Sign out" })).toBeOnTheScreen();
  });

  test.each([
    ["/addresses", "/addresses"],
    ["//example.com", "/"],
  ])("next=%s leads to %s", async (next, expectedPathname) => {
    const codeField = await openCodeStep(`/sign-in?next=${encodeURIComponent(next)}`);

    fireEvent.changeText(codeField, CODE);

    await waitForPathname(expectedPathname);
  });
});

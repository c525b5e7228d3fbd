import { act, fireEvent, screen } from "@testing-library/react-native";

const SETTLE_DURATION_MS = 50;

export function advanceTime(durationMs: number): Promise<void> {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Presses a control, then lets the validation and calls that it starts settle. */
export async function pressControl(name: string | RegExp, role = "button"): Promise<void> {
  fireEvent.press(await screen.findByRole(role, { name }));
  await advanceTime(SETTLE_DURATION_MS);
}

export async function fillField(label: string, text: string): Promise<void> {
  const field = await screen.findByLabelText(label);
  await act(async () => fireEvent.changeText(field, text));
}

import DateTimePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { fireEvent, render, screen } from "@testing-library/react-native";
import { Platform } from "react-native";
import { createDateTimePickers } from "./dateTimePickers";

jest.mock("@react-native-community/datetimepicker", () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn() },
}));

const { TimePicker, DatePicker } = createDateTimePickers();

/** Returns the options that the system picker receives. */
function openPicker(element) {
  render(element);
  if (Platform.OS === "ios") return DateTimePicker.mock.lastCall[0];
  fireEvent.press(screen.getByRole("button"));
  return DateTimePickerAndroid.open.mock.lastCall[0];
}

test("the time picker opens at its value, in UTC", () => {
  const options = openPicker(<TimePicker label="Opens" value="17:30" />);

  expect(options).toMatchObject({ timeZoneName: "GMT", value: new Date("2000-01-01T17:30:00Z") });
});

test("the time picker reports HH:mm", () => {
  const onChange = jest.fn();
  const options = openPicker(<TimePicker label="Opens" value="17:30" onChange={onChange} />);

  options.onValueChange({}, new Date("2000-01-01T00:05:00Z"));

  expect(onChange).toHaveBeenCalledWith("00:05");
});

test("the date picker reports the UTC date", () => {
  const onChange = jest.fn();
  const options = openPicker(<DatePicker label="Day" value="2027-07-01" onChange={onChange} />);

  options.onValueChange({}, new Date("2027-07-04T23:30:00Z"));

  expect(onChange).toHaveBeenCalledWith("2027-07-04");
});

import type { DateTimePickers, PickerProps } from "@/services/dateTimePickers";
import type { ReactNode } from "react";
import { TextInput } from "react-native";

function FakePicker({ label, value, onChange }: PickerProps): ReactNode {
  return <TextInput aria-label={label} value={value} onChangeText={onChange} />;
}

/** A test picks a value with `fireEvent.changeText(screen.getByLabelText(label), value)`. */
export function createFakeDateTimePickers(): DateTimePickers {
  return { TimePicker: FakePicker, DatePicker: FakePicker };
}

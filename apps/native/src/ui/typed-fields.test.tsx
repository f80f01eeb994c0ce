import { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { showScreens } from "@test/screens";
import { act, fireEvent, screen } from "@testing-library/react-native";
import { useState } from "react";
import { Platform } from "react-native";

import { DayField } from "./day-field";
import { MoneyField } from "./money-field";

function Form() {
  const [amount, setAmount] = useState("");
  const [day, setDay] = useState("");
  return (
    <>
      <MoneyField label="Price" currency="USD" value={amount} onChangeText={setAmount} />
      <DayField label="Bought" value={day} onChangeText={setDay} />
    </>
  );
}

beforeEach(() => showScreens(Form));

test("an amount shows how it was read, and is refused only once the field is left", () => {
  fireEvent.changeText(screen.getByLabelText("Price"), "1.787,48");
  expect(screen.getByText("Read as $1,787.48")).toBeOnTheScreen();
  fireEvent.changeText(screen.getByLabelText("Price"), "12k");
  expect(screen.queryByText(/Enter an amount/)).toBeNull();
  fireEvent(screen.getByLabelText("Price"), "blur");
  expect(screen.getByText("Enter an amount like 12.99")).toBeOnTheScreen();
});

test("an ambiguous date offers both of its meanings", () => {
  fireEvent.changeText(screen.getByLabelText("Bought"), "3/5/2024");
  fireEvent.press(screen.getByRole("button", { name: "May 3, 2024" }));
  expect(screen.getByLabelText("Bought")).toHaveDisplayValue("2024-05-03");
});

test("the calendar gives the day that was picked, whatever the hour", () => {
  const lateEvening = new Date(2024, 11, 31, 23, 30);
  const dialog =
    Platform.OS === "android" &&
    jest.spyOn(DateTimePickerAndroid, "open").mockImplementation(() => {});
  fireEvent.press(screen.getByRole("button", { name: "Open calendar" }));
  if (dialog) {
    act(() => dialog.mock.lastCall[0].onValueChange({}, lateEvening));
  } else {
    fireEvent(screen.getByTestId("calendar"), "change", {
      nativeEvent: { timestamp: lateEvening.getTime() },
    });
    fireEvent.press(screen.getByRole("button", { name: "Done" }));
  }
  expect(screen.getByLabelText("Bought")).toHaveDisplayValue("2024-12-31");
});

import DateTimePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import IconCalendar from "@tabler/icons-react-native/IconCalendar";
import { type ReactNode, useState } from "react";
import { Keyboard, Platform, View } from "react-native";

import { EARLIEST_DAY, localDay, localNoon } from "@shelf/rules/day";

import { Button } from "./button";
import { IconButton } from "./icon-button";
import { palette } from "./palette";
import { Sheet } from "./sheet";

export interface CalendarButtonProps {
  day: string | null;
  latest: string;
  onPick: (day: string) => void;
}

/** Android has a dialog of its own. iOS has only a view, which sits in our sheet. */
export function CalendarButton({ day, latest, onPick }: CalendarButtonProps): ReactNode {
  const [shownDay, setShownDay] = useState<string | null>(null);
  const range = { minimumDate: localNoon(EARLIEST_DAY), maximumDate: localNoon(latest) };

  function open(): void {
    Keyboard.dismiss();
    if (Platform.OS === "ios") return setShownDay(day ?? latest);
    DateTimePickerAndroid.open({
      ...range,
      value: localNoon(day ?? latest),
      onValueChange: (_, picked) => onPick(localDay(picked)),
    });
  }

  return (
    <>
      <IconButton icon={IconCalendar} label="Open calendar" tone="quiet" onPress={open} />
      {shownDay !== null && (
        <Sheet
          open
          title="Choose a day"
          onClose={() => setShownDay(null)}
          footer={
            <Button
              label="Done"
              className="flex-1"
              onPress={() => {
                onPick(shownDay);
                setShownDay(null);
              }}
            />
          }
        >
          <View className="items-center">
            <DateTimePicker
              {...range}
              testID="calendar"
              display="inline"
              themeVariant="dark"
              accentColor={palette.amber}
              value={localNoon(shownDay)}
              onValueChange={(_, picked) => setShownDay(localDay(picked))}
            />
          </View>
        </Sheet>
      )}
    </>
  );
}

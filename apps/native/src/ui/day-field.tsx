import type { ReactNode } from "react";
import { View } from "react-native";

import { deviceLocale, today, typedDay } from "@/lib/locale";
import { showDay } from "@shelf/rules/day";

import { CalendarButton } from "./calendar-button";
import { Chip } from "./chip";
import { ReadingField, type TypedFieldProps } from "./reading-field";

/** A past date, typed or picked. Holds the text as typed: pass it to `typedDay` when saving. */
export function DayField({ className, ...field }: TypedFieldProps): ReactNode {
  const reading = typedDay(field.value);
  const show = (day: string): string => showDay(day, deviceLocale);
  return (
    <View className={className}>
      <ReadingField
        placeholder="YYYY-MM-DD"
        autoCapitalize="none"
        reading={reading}
        show={show}
        after={<CalendarButton day={reading.value} latest={today()} onPick={field.onChangeText} />}
        {...field}
        // Said at once: appearing on blur, it would move the choices from under the finger.
        error={reading.choices ? reading.problem : field.error}
      />
      {reading.choices && (
        <View className="flex-row flex-wrap gap-x-1.5">
          {reading.choices.map((day) => (
            <Chip
              key={day}
              kind="action"
              label={show(day)}
              onPress={() => field.onChangeText(day)}
            />
          ))}
        </View>
      )}
    </View>
  );
}

import IconCheck from "@tabler/icons-react-native/IconCheck";
import IconChevronDown from "@tabler/icons-react-native/IconChevronDown";
import { type ReactNode, useState } from "react";
import { View } from "react-native";

import { haptic } from "@/lib/haptics";

import { Chip } from "./chip";
import { Icon } from "./icon";
import { Labelled, type Labels } from "./labelled";
import type { Option } from "./option";
import { SearchBox } from "./search-box";
import { Sheet } from "./sheet";
import { Tappable } from "./tappable";
import { Text } from "./text";

/** A list longer than this gets a search box. */
const SHORT_LIST = 12;

interface Picking<Value> {
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

function PickerSheet<Value>({
  options,
  value,
  onChange,
  ...sheet
}: Picking<Value> & { open: boolean; onClose: () => void; title: string }): ReactNode {
  const [typed, setTyped] = useState("");
  const sought = typed.trim().toLowerCase();
  const shown = options.filter(({ label, detail = "" }) =>
    `${label} ${detail}`.toLowerCase().includes(sought),
  );

  function pick(picked: Value): void {
    haptic("tap");
    setTyped("");
    sheet.onClose();
    onChange(picked);
  }

  return (
    <Sheet
      {...sheet}
      header={
        options.length > SHORT_LIST && (
          <SearchBox label="Search" value={typed} onChangeText={setTyped} />
        )
      }
    >
      <View role="radiogroup" aria-label={sheet.title}>
        {shown.map((option) => (
          <Tappable
            key={option.label}
            role="radio"
            aria-checked={option.value === value}
            className="min-h-12 flex-row items-center gap-3 border-t border-edge py-2"
            onPress={() => pick(option.value)}
          >
            {option.colour && (
              <View className="size-2.5 rounded-full" style={{ backgroundColor: option.colour }} />
            )}
            <View className="flex-1">
              <Text tone={option.value === value ? "amber" : "ink"} className="text-base">
                {option.label}
              </Text>
              {option.detail !== undefined && <Text variant="caption">{option.detail}</Text>}
            </View>
            {option.value === value && <Icon glyph={IconCheck} tone="amber" />}
          </Tappable>
        ))}
      </View>
      {shown.length === 0 && <Text tone="quiet">Nothing matches that.</Text>}
    </Sheet>
  );
}

/** A chip that opens a picker. While the value is null it shows its placeholder and stays quiet. */
export function PickerChip<Value>({
  label,
  placeholder = label,
  ...picking
}: Picking<Value> & { label: string; placeholder?: string }): ReactNode {
  const [open, setOpen] = useState(false);
  const chosen = picking.options.find(({ value }) => value !== null && value === picking.value);
  return (
    <>
      <Chip
        kind="picker"
        label={chosen?.label ?? placeholder}
        aria-label={
          chosen ? `${label}: ${chosen.label}` : [...new Set([label, placeholder])].join(": ")
        }
        selected={chosen !== undefined}
        colour={chosen?.colour}
        onPress={() => setOpen(true)}
      />
      <PickerSheet title={label} open={open} onClose={() => setOpen(false)} {...picking} />
    </>
  );
}

/** A form field that opens a picker. */
export function PickerField<Value>({
  options,
  value,
  onChange,
  ...labels
}: Picking<Value> & Labels): ReactNode {
  const [open, setOpen] = useState(false);
  const shown = options.find((option) => option.value === value)?.label ?? "Choose";
  return (
    <Labelled {...labels}>
      <Tappable
        aria-label={`${labels.label}: ${shown}`}
        className="min-h-12 flex-row items-center gap-2 rounded-xl border border-edge bg-field px-3.5"
        onPress={() => setOpen(true)}
      >
        <Text numberOfLines={1} className="flex-1 text-base">
          {shown}
        </Text>
        <Icon glyph={IconChevronDown} size={16} tone="quiet" />
      </Tappable>
      <PickerSheet
        title={labels.label}
        open={open}
        onClose={() => setOpen(false)}
        options={options}
        value={value}
        onChange={onChange}
      />
    </Labelled>
  );
}

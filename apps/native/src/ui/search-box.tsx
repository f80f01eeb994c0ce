import IconSearch from "@tabler/icons-react-native/IconSearch";
import IconX from "@tabler/icons-react-native/IconX";
import type { ReactNode } from "react";

import { MAX_LENGTH } from "@shelf/rules/limits";

import { Icon } from "./icon";
import { IconButton } from "./icon-button";
import { InputFrame, type InputFrameProps } from "./input-frame";
import { Spinner } from "./spinner";

interface Props extends InputFrameProps {
  /** Spoken, and shown as the placeholder unless one is given. */
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  busy?: boolean;
}

export function SearchBox({ label, busy = false, ...input }: Props): ReactNode {
  return (
    <InputFrame
      role="searchbox"
      aria-label={label}
      placeholder={label}
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      enterKeyHint="search"
      maxLength={MAX_LENGTH.searchQuery}
      before={
        busy ? (
          <Spinner tone="quiet" label="Searching" />
        ) : (
          <Icon glyph={IconSearch} size={20} tone="quiet" />
        )
      }
      after={
        input.value !== "" && (
          <IconButton
            icon={IconX}
            label="Clear"
            tone="quiet"
            onPress={() => input.onChangeText("")}
          />
        )
      }
      {...input}
    />
  );
}

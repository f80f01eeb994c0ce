import type { ReactNode } from "react";
import { View } from "react-native";

import { type Action, Button } from "./button";
import { type IconComponent, Icon } from "./icon";
import { Text } from "./text";

interface Props {
  icon?: IconComponent;
  /** A picture in place of the icon. */
  art?: ReactNode;
  title: string;
  hint?: string;
  action?: Action;
  secondAction?: Action;
}

/** What a screen shows when it has nothing: why, and what to do next. */
export function EmptyView({ icon, art, title, hint, action, secondAction }: Props): ReactNode {
  return (
    <View className="grow items-center justify-center gap-2 px-8 py-10">
      {art}
      {icon && (
        <View className="mb-2 size-20 items-center justify-center rounded-full border border-edge bg-card">
          <Icon glyph={icon} size={36} tone="quiet" />
        </View>
      )}
      <Text role="heading" aria-level={2} variant="title" className="text-center">
        {title}
      </Text>
      {hint !== undefined && (
        <Text tone="quiet" className="max-w-72 text-center">
          {hint}
        </Text>
      )}
      {(action || secondAction) && (
        <View className="mt-4 flex-row flex-wrap justify-center gap-3">
          {action && <Button {...action} className="min-w-32" />}
          {secondAction && <Button {...secondAction} variant="secondary" className="min-w-32" />}
        </View>
      )}
    </View>
  );
}

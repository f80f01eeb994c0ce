import IconAlertTriangle from "@tabler/icons-react-native/IconAlertTriangle";
import IconCloudOff from "@tabler/icons-react-native/IconCloudOff";
import IconWifiOff from "@tabler/icons-react-native/IconWifiOff";
import type { ReactNode } from "react";

import { ApiFailure, failureCode } from "@/lib/api/failure";
import { wordFailure } from "@/lib/api/wording";
import { useConnection } from "@/lib/connection";

import { BlankSlate } from "./blank-slate";
import type { Glyph } from "./icon";
import { Notice } from "./notice";
import { RowsSkeleton } from "./skeleton";

const OFFLINE = new ApiFailure("offline");

interface FailureProps {
  error: unknown;
  onRetry?: () => void;
}

function describe({ error, onRetry }: FailureProps): {
  icon: Glyph;
  title: string;
  hint: string;
  action?: { label: string; onPress: () => void };
} {
  const words = wordFailure(error);
  const action = onRetry && { label: "Try again", onPress: onRetry };
  switch (failureCode(error)) {
    case "offline":
      return {
        icon: IconWifiOff,
        title: words,
        hint: "This will load when you're connected again.",
      };
    case "unreachable":
      return {
        icon: IconCloudOff,
        title: words,
        hint: "Your shelf still works on this device.",
        action,
      };
    default:
      return { icon: IconAlertTriangle, title: "That didn't load", hint: words, action };
  }
}

/** A failed request, filling the screen. */
export function FailureSlate(props: FailureProps): ReactNode {
  return <BlankSlate {...describe(props)} />;
}

/** A failed request, as a banner: under a form, or over what was loaded before. */
export function FailureNotice({
  className,
  ...props
}: FailureProps & { className?: string }): ReactNode {
  if (!props.error) return null;
  const { icon, action } = describe(props);
  const answered = icon === IconAlertTriangle;
  return (
    <Notice
      tone={answered ? "danger" : "amber"}
      icon={icon}
      message={wordFailure(props.error)}
      action={action}
      className={className}
    />
  );
}

interface Props<Data> {
  query: { data: Data | undefined; error: unknown; refetch: () => unknown };
  skeleton?: ReactNode;
  /** For one section of a padded screen: a failure is a banner, not a whole page. */
  inline?: boolean;
  children: (data: Data) => ReactNode;
}

/** The loading, failed and offline states of a query. A failed refresh never hides loaded data. */
export function QueryView<Data>({
  query,
  skeleton,
  inline = false,
  children,
}: Props<Data>): ReactNode {
  const error = useConnection() === "offline" ? OFFLINE : query.error;
  const failure = { error, onRetry: () => void query.refetch() };

  if (query.data === undefined) {
    if (!error) return skeleton ?? <RowsSkeleton />;
    return inline ? <FailureNotice {...failure} /> : <FailureSlate {...failure} />;
  }
  return (
    <>
      <FailureNotice {...failure} className={inline ? undefined : "mx-4 mb-2"} />
      {children(query.data)}
    </>
  );
}

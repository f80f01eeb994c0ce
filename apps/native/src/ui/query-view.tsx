import IconAlertTriangle from "@tabler/icons-react-native/IconAlertTriangle";
import IconCloudOff from "@tabler/icons-react-native/IconCloudOff";
import IconLock from "@tabler/icons-react-native/IconLock";
import IconWifiOff from "@tabler/icons-react-native/IconWifiOff";
import type { ReactNode } from "react";

import { ApiFailure, failureCode, unavailableCode } from "@/lib/api/failure";
import { FAILURE_MESSAGES, failureMessage } from "@/lib/api/failure-messages";
import { useConnection } from "@/lib/connection";

import { EmptyView } from "./empty-view";
import type { IconComponent } from "./icon";
import { Notice } from "./notice";
import { RowsSkeleton } from "./skeleton";

const OFFLINE = new ApiFailure("offline");

interface FailureProps {
  error: unknown;
  onRetry?: () => void;
}

function describe({ error, onRetry }: FailureProps): {
  icon: IconComponent;
  title: string;
  hint: string;
  action?: { label: string; onPress: () => void };
} {
  const unavailable = unavailableCode(error);
  if (unavailable)
    return { icon: IconLock, title: "Not available", hint: FAILURE_MESSAGES[unavailable] };
  const words = failureMessage(error);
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
export function FailureView(props: FailureProps): ReactNode {
  return <EmptyView {...describe(props)} />;
}

/** A failed request, as a banner: under a form, or over what was loaded before. */
export function FailureNotice({
  className,
  ...props
}: FailureProps & { className?: string }): ReactNode {
  if (!props.error) return null;
  const { icon, action } = describe(props);
  const answered = icon !== IconWifiOff && icon !== IconCloudOff;
  return (
    <Notice
      tone={answered ? "danger" : "amber"}
      icon={icon}
      message={failureMessage(props.error)}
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

/** A failed refresh keeps what was loaded, unless the server says that it is gone or private. */
export function availableData<Data>({ data, error }: Props<Data>["query"]): Data | undefined {
  return unavailableCode(error) ? undefined : data;
}

/** The loading, failed and offline states of a query. */
export function QueryView<Data>({
  query,
  skeleton,
  inline = false,
  children,
}: Props<Data>): ReactNode {
  const error = useConnection() === "offline" ? OFFLINE : query.error;
  const failure = { error, onRetry: () => void query.refetch() };

  const data = availableData(query);
  if (data === undefined) {
    if (!error) return skeleton ?? <RowsSkeleton />;
    return inline ? <FailureNotice {...failure} /> : <FailureView {...failure} />;
  }
  return (
    <>
      <FailureNotice {...failure} className={inline ? undefined : "mx-4 mb-2"} />
      {children(data)}
    </>
  );
}

import IconCheck from "@tabler/icons-react-native/IconCheck";
import IconX from "@tabler/icons-react-native/IconX";
import type { ReactNode } from "react";
import { View } from "react-native";

import { ContentsList } from "@/features/film/contents-list";
import { Badge } from "@/ui/badge";
import { Card } from "@/ui/card";
import { Cover } from "@/ui/cover";
import { Icon } from "@/ui/icon";
import { FormatBadges } from "@/ui/item-badges";
import { palette } from "@/ui/palette";
import { ProgressBar } from "@/ui/progress-bar";
import { Section } from "@/ui/section";
import { Text } from "@/ui/text";
import type { Release } from "@shelf/api/schemas/releases";
import { showBarcode } from "@shelf/rules/barcode";
import { packageDetails } from "@shelf/rules/contents";
import { regionLabel } from "@shelf/rules/media";
import { REJECTED_BELOW, type Signal, VERIFIED_FROM } from "@shelf/rules/trust";

import { VERDICT_LABELS } from "./verdict-labels";

const SIGNAL_LABELS: Record<Signal, string> = {
  checkDigit: "The check digit is valid",
  knownPrefix: "The barcode is in a known GS1 range",
  noDuplicate: "No release gives this barcode to another title",
  filmExists: "Each title is in the movie database",
  filmDated: "Each title has a release date",
  plausibleFormat: "The format is plausible for the year",
  settledAccount: "The submitter joined over 7 days ago",
  provenSubmitter: "The submitter has 3 or more verified releases",
  noRejections: "The submitter has no rejected releases",
  seconded: "Another collector made the same match",
  cleanEdition: "The edition text is clean",
  noConflict: "Nobody submitted another title or format",
};

function ReleaseSummary({ release }: { release: Release }): ReactNode {
  const { edition, editionYear, region } = release;
  const details = [
    ...packageDetails(release),
    edition,
    editionYear && `${editionYear} edition`,
    region && regionLabel(region),
  ];
  return (
    <View className="flex-row items-center gap-4">
      <Cover of={release} width={72} />
      <View className="flex-1 items-start gap-1.5">
        <Text role="heading" aria-level={2} variant="heading">
          {release.title}
        </Text>
        <View className="max-w-full flex-row flex-wrap items-center gap-x-1.5 gap-y-0.5">
          <FormatBadges item={release} />
          <Text variant="caption" className="shrink">
            {details.filter(Boolean).join(" · ")}
          </Text>
        </View>
        <Text selectable variant="mono" tone="quiet">
          {showBarcode(release.barcode)}
        </Text>
      </View>
    </View>
  );
}

function Score({ release: { status, trustScore } }: { release: Release }): ReactNode {
  const { name, sentence, tone } = VERDICT_LABELS[status];
  return (
    <Card>
      <View className="flex-row items-center gap-3">
        <View className="flex-1 items-start gap-1.5">
          <Badge label={name} tone={tone} />
          <Text role="status" variant="row">
            {sentence}
          </Text>
        </View>
        <View className="items-end">
          <Text variant="display" tone={tone}>
            {trustScore}
          </Text>
          <Text variant="caption">Trust score</Text>
        </View>
      </View>
      <ProgressBar label="Trust score" value={trustScore} max={100} colour={palette[tone]} />
      <Text variant="caption">
        A match is verified from {VERIFIED_FROM} and rejected under {REJECTED_BELOW}. It says what
        the barcode is, not that a disc is genuine.
      </Text>
    </Card>
  );
}

function Signals({ release: { signals } }: { release: Release }): ReactNode {
  const passes = signals.filter(({ passed }) => passed).length;
  return (
    <Section
      title="Signals"
      trailing={<Text tone="quiet">{`${passes} of ${signals.length} passed`}</Text>}
    >
      <Card role="list">
        {signals.map(({ signal, passed }) => (
          <View
            key={signal}
            accessible
            role="listitem"
            aria-label={`${passed ? "Passed" : "Not passed"}: ${SIGNAL_LABELS[signal]}`}
            className="flex-row items-center gap-3"
          >
            <Icon glyph={passed ? IconCheck : IconX} tone={passed ? "good" : "danger"} />
            <Text tone={passed ? "ink" : "quiet"} className="flex-1">
              {SIGNAL_LABELS[signal]}
            </Text>
          </View>
        ))}
      </Card>
    </Section>
  );
}

export function ReleaseReport({ release }: { release: Release }): ReactNode {
  return (
    <>
      <ReleaseSummary release={release} />
      <Score release={release} />
      <ContentsList contents={release.contents} />
      <Signals release={release} />
    </>
  );
}

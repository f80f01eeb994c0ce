import Constants from "expo-constants";
import { Image } from "expo-image";
import type { ReactNode } from "react";
import { View } from "react-native";

import { serverUrl } from "@/lib/api/client";
import { Card } from "@/ui/card";
import { LegalLinks } from "@/ui/legal-links";
import { ScrollBody } from "@/ui/page";
import { Row, RowGroup } from "@/ui/rows";
import { Section } from "@/ui/section";
import { StackScreen } from "@/ui/stack-screen";
import { Text } from "@/ui/text";
import { TmdbCredit } from "@/ui/tmdb-credit";

const MARK = { width: 112, height: 112 };

export function AboutScreen(): ReactNode {
  return (
    <StackScreen title="About" fallback="/settings">
      <ScrollBody>
        <View className="items-center gap-1 py-4">
          <Image
            source={require("../../../assets/mark.png")}
            alt=""
            accessibilityLabel=""
            style={MARK}
          />
          <Text variant="display">Shelf</Text>
          <Text tone="quiet">Physical Media Collection</Text>
        </View>

        <RowGroup>
          <Row label="Version" value={Constants.expoConfig?.version} />
          <Row label="Server" value={serverUrl("")} />
        </RowGroup>

        <Section title="Credits">
          <Card>
            <Text>Film details and posters come from The Movie Database (TMDB).</Text>
            <TmdbCredit />
          </Card>
          <Text variant="caption">
            Set in DM Sans, DM Serif Display and Geist Mono, under the SIL Open Font License. Icons
            by Tabler, under the MIT License.
          </Text>
        </Section>
        <LegalLinks />
      </ScrollBody>
    </StackScreen>
  );
}

import IconLock from "@tabler/icons-react-native/IconLock";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { View } from "react-native";

import { numeral } from "@/lib/locale";
import { Avatar } from "@/ui/avatar";
import { Button } from "@/ui/button";
import { Card } from "@/ui/card";
import { Notice } from "@/ui/notice";
import { Section } from "@/ui/section";
import { Text } from "@/ui/text";
import type { CollectorProfile } from "@shelf/api/schemas/people";

import { FollowButton } from "./follow-button";

function Count({ count, label }: { count: number; label: string }): ReactNode {
  return (
    <View accessible className="flex-1 items-center gap-0.5">
      <Text variant="title">{numeral(count)}</Text>
      <Text variant="caption">{label}</Text>
    </View>
  );
}

export function ProfileHeader({
  profile,
  isOwn,
}: {
  profile: CollectorProfile;
  isOwn: boolean;
}): ReactNode {
  const { itemCount, followerCount, followingCount } = profile;
  return (
    <View className="gap-4 px-1 pb-3">
      <View className="items-center gap-3">
        <Avatar person={profile} size={88} />
        <Text role="heading" variant="display" className="text-center">
          {profile.displayName}
        </Text>
      </View>
      <Card className="flex-row py-3">
        <Count count={itemCount} label={itemCount === 1 ? "item" : "items"} />
        <Count count={followerCount} label={followerCount === 1 ? "follower" : "followers"} />
        <Count count={followingCount} label="following" />
      </Card>
      {isOwn ? (
        <Button
          variant="secondary"
          label="Settings"
          onPress={() => router.dismissTo("/settings")}
        />
      ) : (
        <FollowButton person={profile} />
      )}
      {!profile.isPublic && (
        <Notice icon={IconLock} message="Your profile is private, so only you see this." />
      )}
      {itemCount > 0 && <Section title="On the shelf" className="mt-2" />}
    </View>
  );
}

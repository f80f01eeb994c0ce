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
import { Tappable } from "@/ui/tappable";
import { Text } from "@/ui/text";
import type { CollectorProfile, FollowList } from "@shelf/api/schemas/people";

import { FollowButton } from "./follow-button";

const COUNT = "flex-1 items-center gap-0.5";

interface CountProps {
  count: number;
  label: string;
  /** The list that it opens. */
  list?: FollowList | false;
}

function Count({ count, label, list }: CountProps): ReactNode {
  const figure = (
    <>
      <Text variant="title">{numeral(count)}</Text>
      <Text variant="caption" tone={list ? "amber" : "quiet"}>
        {label}
      </Text>
    </>
  );
  return list ? (
    <Tappable className={COUNT} onPress={() => router.push(`/follows?list=${list}`)}>
      {figure}
    </Tappable>
  ) : (
    <View accessible className={COUNT}>
      {figure}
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
        <Count
          count={followerCount}
          label={followerCount === 1 ? "follower" : "followers"}
          list={isOwn && "followers"}
        />
        <Count count={followingCount} label="following" list={isOwn && "following"} />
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

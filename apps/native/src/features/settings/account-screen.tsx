import IconBan from "@tabler/icons-react-native/IconBan";
import IconCrown from "@tabler/icons-react-native/IconCrown";
import IconFileImport from "@tabler/icons-react-native/IconFileImport";
import IconInfoCircle from "@tabler/icons-react-native/IconInfoCircle";
import IconLock from "@tabler/icons-react-native/IconLock";
import IconLogout from "@tabler/icons-react-native/IconLogout";
import IconPencil from "@tabler/icons-react-native/IconPencil";
import IconTrash from "@tabler/icons-react-native/IconTrash";
import IconUser from "@tabler/icons-react-native/IconUser";
import { useMutation } from "@tanstack/react-query";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { View } from "react-native";

import { PublicSwitch } from "@/features/auth/public-switch";
import { signOutAfterAsking } from "@/features/auth/sign-out";
import { api, unwrap } from "@/lib/api/client";
import { setAccount, useAccount } from "@/lib/session";
import { Avatar } from "@/ui/avatar";
import { ScrollBody } from "@/ui/page";
import { FailureNotice } from "@/ui/query-view";
import { Row, RowGroup } from "@/ui/rows";
import { Section } from "@/ui/section";
import { StackScreen } from "@/ui/stack-screen";
import { Text } from "@/ui/text";

export function AccountScreen(): ReactNode {
  const account = useAccount();
  const privacy = useMutation({
    mutationFn: (isPublic: boolean) => unwrap(api.PATCH("/me", { body: { isPublic } })),
    onSuccess: setAccount,
  });

  return (
    <StackScreen title="Settings">
      <ScrollBody>
        <View className="flex-row items-center gap-4">
          <Avatar person={account} size={64} />
          <View className="flex-1">
            <Text variant="heading">{account.displayName}</Text>
            <Text tone="quiet">{account.email}</Text>
          </View>
        </View>

        <RowGroup>
          <Row
            icon={IconUser}
            label="Your profile"
            onPress={() => router.push(`/collector/${account.id}`)}
          />
          <Row
            icon={IconPencil}
            label="Name and photo"
            onPress={() => router.push("/settings/profile")}
          />
          <Row
            icon={IconLock}
            label={account.hasPassword ? "Change password" : "Set a password"}
            onPress={() => router.push("/settings/password")}
          />
          <Row
            icon={IconCrown}
            label="Subscription"
            onPress={() => router.push("/settings/subscription")}
          />
          <Row icon={IconFileImport} label="Import a list" onPress={() => router.push("/import")} />
        </RowGroup>

        <Section title="Privacy">
          <FailureNotice error={privacy.error} />
          <RowGroup>
            <PublicSwitch
              value={privacy.isPending ? privacy.variables : account.isPublic}
              disabled={privacy.isPending}
              onChange={privacy.mutate}
            />
            <Row
              icon={IconBan}
              label="Blocked collectors"
              onPress={() => router.push("/settings/blocked")}
            />
          </RowGroup>
        </Section>

        <RowGroup>
          <Row icon={IconInfoCircle} label="About" onPress={() => router.push("/settings/about")} />
          <Row icon={IconLogout} label="Sign out" onPress={signOutAfterAsking} />
          <Row
            icon={IconTrash}
            tone="danger"
            label="Delete account"
            onPress={() => router.push("/settings/delete-account")}
          />
        </RowGroup>
      </ScrollBody>
    </StackScreen>
  );
}

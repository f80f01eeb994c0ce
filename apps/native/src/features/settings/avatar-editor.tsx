import IconPhoto from "@tabler/icons-react-native/IconPhoto";
import { type ReactNode, useState } from "react";
import { View } from "react-native";

import { type PickedPhoto, pickPhotos } from "@/lib/photos/pick";
import { useAccount } from "@/lib/session";
import { Avatar } from "@/ui/avatar";
import { Button } from "@/ui/button";
import { Notice } from "@/ui/notice";

export type AvatarChoice = PickedPhoto | "kept" | "removed";

interface Props {
  value: AvatarChoice;
  onChange: (choice: AvatarChoice) => void;
}

export function AvatarEditor({ value, onChange }: Props): ReactNode {
  const account = useAccount();
  const [problem, setProblem] = useState<string>();
  const saved = value === "kept" ? account.avatarUrl : null;
  const avatarUrl = typeof value === "object" ? value.uri : saved;

  async function choose(): Promise<void> {
    const picked = await pickPhotos(1);
    setProblem(picked.problem);
    if (picked.photos[0]) onChange(picked.photos[0]);
  }

  return (
    <View className="gap-4">
      <View className="items-center">
        <Avatar person={{ ...account, avatarUrl }} size={112} />
      </View>
      <View className="flex-row flex-wrap justify-center gap-2">
        <Button small variant="secondary" icon={IconPhoto} label="Choose photo" onPress={choose} />
        {avatarUrl !== null && (
          <Button
            small
            variant="secondary"
            label="Remove photo"
            onPress={() => onChange(account.avatarUrl === null ? "kept" : "removed")}
          />
        )}
      </View>
      {problem && <Notice tone="danger" message={problem} />}
    </View>
  );
}

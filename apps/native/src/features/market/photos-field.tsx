import IconPhotoPlus from "@tabler/icons-react-native/IconPhotoPlus";
import IconX from "@tabler/icons-react-native/IconX";
import { type ReactNode, useState } from "react";
import { View } from "react-native";

import { newId } from "@/lib/new-id";
import { pickPhotos } from "@/lib/photos/pick";
import { classes } from "@/ui/classes";
import { Icon } from "@/ui/icon";
import { IconButton } from "@/ui/icon-button";
import { Labelled } from "@/ui/labelled";
import { GUTTER, usePageWidth } from "@/ui/page";
import { Picture } from "@/ui/picture";
import { Spinner } from "@/ui/spinner";
import { Tappable } from "@/ui/tappable";
import { Text } from "@/ui/text";
import { MAX_LISTING_PHOTOS } from "@shelf/rules/limits";

import type { DraftPhoto } from "./listing-saver";

const GAP = 8;

interface Props {
  photos: DraftPhoto[];
  onChange: (change: (photos: DraftPhoto[]) => DraftPhoto[]) => void;
  /** The one that the server did not take. */
  failed?: DraftPhoto;
  disabled: boolean;
}

export function PhotosField({ photos, onChange, failed, disabled }: Props): ReactNode {
  const [problem, setProblem] = useState<string>();
  const [picking, setPicking] = useState(false);
  const side = Math.min(Math.floor((usePageWidth() - 2 * GUTTER - 2 * GAP) / 3), 128);
  const square = { width: side, height: side };

  async function add(): Promise<void> {
    setPicking(true);
    const picked = await pickPhotos(MAX_LISTING_PHOTOS - photos.length);
    const added = picked.photos.map((photo) => ({ ...photo, key: newId() }));
    onChange((present) => [...present, ...added]);
    setProblem(picked.problem);
    setPicking(false);
  }

  function remove(unwanted: DraftPhoto): void {
    setProblem(undefined);
    onChange((present) => present.filter(({ key }) => key !== unwanted.key));
  }

  return (
    <Labelled
      label="Photos"
      error={problem}
      hint={`Up to ${MAX_LISTING_PHOTOS}. Location data is removed from each.`}
    >
      <View className="flex-row flex-wrap" style={{ gap: GAP }}>
        {photos.map((photo, index) => (
          <View
            key={photo.key}
            style={square}
            className={classes(
              "items-end overflow-hidden rounded-xl bg-card",
              photo.key === failed?.key && "border-2 border-danger",
            )}
          >
            <Picture path={photo.uri} />
            <IconButton
              icon={IconX}
              variant="scrim"
              label={`Remove photo ${index + 1}`}
              disabled={disabled}
              onPress={() => remove(photo)}
            />
          </View>
        ))}
        {photos.length < MAX_LISTING_PHOTOS && (
          <Tappable
            style={square}
            disabled={disabled || picking}
            className="items-center justify-center gap-1.5 rounded-xl border border-dashed border-quiet/50 bg-card"
            onPress={add}
          >
            {picking ? (
              <Spinner tone="quiet" />
            ) : (
              <Icon glyph={IconPhotoPlus} size={24} tone="quiet" />
            )}
            <Text variant="caption">Add photos</Text>
          </Tappable>
        )}
      </View>
    </Labelled>
  );
}

import { XStack, YStack } from "@tamagui/stacks";
import { Image } from "expo-image";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { Text } from "../primitives/text";
import { avatarColors, type ColorName } from "../theme/colors";
import { useUiContext } from "../theme/ui-context";

export interface AvatarPerson {
  id: string;
  displayName: string;
  photoUrl?: string | null;
}

function formatInitials(name: string, initialCount: number): string {
  const initials = name.split(/\s+/).flatMap((word) => Array.from(word).slice(0, 1));
  return initials.slice(0, initialCount).join("").toUpperCase();
}

function getAvatarColors(id: string): (typeof avatarColors)[number] {
  const hash = Array.from(id).reduce((sum, character) => sum + character.charCodeAt(0), 0);
  return avatarColors[hash % avatarColors.length] ?? avatarColors[0];
}

interface AvatarProps {
  person: AvatarPerson;
  size?: number;
  initialCount?: 1 | 2;
  /** A photo on the device, shown in place of `person.photoUrl`. */
  localPhotoUri?: string | null;
}

/** Decorative: the person's name is always beside it. */
export function Avatar({
  person,
  size = 36,
  initialCount = 2,
  localPhotoUri,
}: AvatarProps): ReactElement {
  const { resolveImageUrl } = useUiContext();
  const { background, foreground } = getAvatarColors(person.id);
  const photoUri = localPhotoUri ?? (person.photoUrl ? resolveImageUrl(person.photoUrl) : null);
  const fontSize = Math.round(size * (initialCount === 1 ? 0.4 : 0.34));

  return (
    <YStack
      aria-hidden
      position="relative"
      width={size}
      height={size}
      alignItems="center"
      justifyContent="center"
      borderRadius="$pill"
      overflow="hidden"
      style={{ backgroundColor: background }}
    >
      <Text
        variant="captionStrong"
        fontSize={fontSize}
        lineHeight={Math.round(fontSize * 1.3)}
        maxFontSizeMultiplier={1}
        style={{ color: foreground }}
      >
        {formatInitials(person.displayName, initialCount)}
      </Text>
      {/* Covers the initials, which stay visible while the photo loads or if it fails. */}
      {photoUri ? (
        <Image
          source={{ uri: photoUri }}
          recyclingKey={photoUri}
          alt=""
          accessibilityLabel=""
          style={StyleSheet.absoluteFill}
        />
      ) : null}
    </YStack>
  );
}

interface AvatarStackProps {
  people: readonly AvatarPerson[];
  size?: number;
  /** Dashed circles after the avatars. */
  openSlotCount?: number;
  /** The colour behind the stack, which separates the overlapping avatars. */
  background?: ColorName;
}

export function AvatarStack({
  people,
  size = 30,
  openSlotCount = 0,
  background = "surface",
}: AvatarStackProps): ReactElement {
  const ringWidth = 2;
  const overlap = Math.round(size / 6) + ringWidth * 2;
  const ringProps = {
    padding: ringWidth,
    marginLeft: -overlap,
    borderRadius: "$pill",
    backgroundColor: `$${background}`,
  } as const;

  return (
    <XStack aria-hidden margin={-ringWidth} paddingLeft={overlap}>
      {people.map((person) => (
        <YStack key={person.id} position="relative" {...ringProps}>
          <Avatar person={person} size={size} initialCount={1} />
        </YStack>
      ))}
      {Array.from({ length: openSlotCount }, (_, index) => (
        <YStack key={index} position="relative" {...ringProps}>
          <YStack
            width={size}
            height={size}
            borderRadius={size / 2}
            borderWidth={1}
            borderStyle="dashed"
            borderColor={background === "hero" ? "$onHeroMuted" : "$muted"}
          />
        </YStack>
      ))}
    </XStack>
  );
}

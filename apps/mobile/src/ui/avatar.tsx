import type { MemberSummary } from '@car-wash/domain';
import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from './text';
import { AVATAR_COLORS, FONTS, RADIUS, SIZE } from './theme';
import { usePhotoSource } from './use-photo-source';

function getInitials(name: string): string {
  const initials = name
    .trim()
    .split(/\s+/)
    .map((word) => Array.from(word)[0] ?? '');
  return (initials.length > 1 ? `${initials[0]}${initials.at(-1)}` : initials.join('')).toUpperCase();
}

function getAvatarColor(name: string): string | undefined {
  const characterSum = Array.from(name).reduce((sum, character) => sum + character.charCodeAt(0), 0);
  return AVATAR_COLORS[characterSum % AVATAR_COLORS.length];
}

export function Avatar({
  member,
  size = SIZE.leading,
}: {
  member: Pick<MemberSummary, 'name' | 'photo'>;
  size?: number;
}): ReactElement {
  const photoSource = usePhotoSource(member.photo, 'thumbnail');
  return (
    <View
      aria-hidden
      style={[styles.avatar, { width: size, height: size, backgroundColor: getAvatarColor(member.name) }]}
    >
      <Text
        color="onHero"
        allowFontScaling={false}
        style={{ fontFamily: FONTS.semibold, fontSize: size * 0.38, lineHeight: size }}
      >
        {getInitials(member.name)}
      </Text>
      {photoSource && (
        <Image source={photoSource} alt="" recyclingKey={member.photo?.key} style={StyleSheet.absoluteFill} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: { borderRadius: RADIUS.pill, alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
});

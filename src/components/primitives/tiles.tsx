import { useEffect, useState, type ReactNode } from 'react';
import { Image, StyleSheet, View } from 'react-native';

import { tones, useTheme, type Tone } from '../../theme';
import { Icon, type IconComponent } from './Icon';
import { Text } from './Text';

const DEFAULT_SIZE = 36;

interface TileProps {
  size?: number;
  tone?: Tone;
}

export function IconTile({
  icon,
  size = DEFAULT_SIZE,
  tone = 'accent',
}: TileProps & { icon: IconComponent }) {
  return (
    <Tile size={size} tone={tone}>
      <Icon icon={icon} size={size / 2} color={tones[tone].foreground} />
    </Tile>
  );
}

interface MonogramTileProps extends TileProps {
  name: string;
  letterCount?: 1 | 2;
}

export function MonogramTile(props: MonogramTileProps) {
  return (
    <Tile size={props.size} tone={props.tone}>
      <Monogram {...props} />
    </Tile>
  );
}

interface AvatarProps {
  name: string;
  /** Without an image, the avatar shows the first letter of `name`. */
  uri?: string | null;
  size?: number;
}

export function Avatar({ name, uri, size }: AvatarProps) {
  return (
    <Tile size={size} circular>
      {uri ? <AvatarImage uri={uri} /> : <Monogram name={name} size={size} />}
    </Tile>
  );
}

/** Crops a tall image from the top, where a portrait has its face. */
function AvatarImage({ uri }: { uri: string }) {
  const [aspectRatio, setAspectRatio] = useState(1);
  useEffect(() => {
    Image.getSize(
      uri,
      (width, height) => setAspectRatio(Math.min(1, width / height)),
      () => setAspectRatio(1)
    );
  }, [uri]);
  return <Image source={{ uri }} resizeMethod="resize" style={[styles.image, { aspectRatio }]} />;
}

function Monogram({
  name,
  letterCount = 1,
  size = DEFAULT_SIZE,
  tone = 'accent',
}: MonogramTileProps) {
  const fontSize = Math.max(11, Math.round(size * 0.39));
  return (
    <Text
      font="bold"
      color={tones[tone].foreground}
      allowFontScaling={false}
      style={{ fontSize, lineHeight: size }}
    >
      {[...name.trim()].slice(0, letterCount).join('').toUpperCase()}
    </Text>
  );
}

function Tile({
  size = DEFAULT_SIZE,
  tone = 'accent',
  circular,
  children,
}: TileProps & { circular?: boolean; children: ReactNode }) {
  const backgroundColor = useTheme().colors[tones[tone].container];
  const borderRadius = Math.round(size * (circular ? 0.5 : 0.28));
  return (
    <View
      aria-hidden
      style={[styles.tile, { width: size, height: size, borderRadius, backgroundColor }]}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  image: { position: 'absolute', top: 0, width: '100%' },
  tile: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
});

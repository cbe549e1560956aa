import { Avatar } from '../../components';
import type { Character } from '../../core';
import { useServices } from '../../state/hooks';

interface CharacterAvatarProps {
  character: Pick<Character, 'name' | 'avatarPath'>;
  size?: number;
}

export function CharacterAvatar({ character: { name, avatarPath }, size }: CharacterAvatarProps) {
  const { fileSystem } = useServices();
  return <Avatar name={name} uri={avatarPath && fileSystem.getFileUri(avatarPath)} size={size} />;
}

import TriangleAlert from 'lucide-react-native/icons/triangle-alert';

import type { ChatSummary } from '../../chat';
import { IconTile, MonogramTile } from '../../components';
import { CharacterAvatar } from '../characters/CharacterAvatar';
import { useChatCharacter } from './homeHooks';

/** The chat's character, or else its model. A deleted model is a warning sign. */
export function ChatAvatar({ chat }: { chat: ChatSummary }) {
  const character = useChatCharacter(chat.characterId);
  if (character) return <CharacterAvatar character={character} />;
  if (chat.modelName === null) return <IconTile icon={TriangleAlert} tone="warning" />;
  return <MonogramTile name={chat.modelName} />;
}

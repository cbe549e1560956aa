import ArrowUpLeft from 'lucide-react-native/icons/arrow-up-left';

import { Icon } from '../primitives/Icon';
import { Text } from '../primitives/Text';
import { ListGroup } from './ListGroup';
import { ListItem } from './ListItem';

interface SuggestionListProps {
  prompts: readonly string[];
  onSelect: (prompt: string) => void;
}

/** Example prompts, shown above an empty composer. */
export function SuggestionList({ prompts, onSelect }: SuggestionListProps) {
  return (
    <ListGroup>
      {prompts.map(prompt => (
        <ListItem
          key={prompt}
          title={
            <Text variant="bodySmall" color="textSecondary">
              {prompt}
            </Text>
          }
          numberOfLines={2}
          accessory={<Icon icon={ArrowUpLeft} size={16} color="textTertiary" />}
          onPress={() => onSelect(prompt)}
        />
      ))}
    </ListGroup>
  );
}

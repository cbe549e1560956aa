import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListItem } from '../lists/ListItem';
import { Text } from '../primitives/Text';

interface TextPreviewRowProps {
  label: string;
  /** Reads "Not set" when empty. */
  value: ReactNode;
  mono?: boolean;
  onPress: () => void;
}

/** A row that shows the start of a long text and opens its editor. */
export function TextPreviewRow({ label, value, mono, onPress }: TextPreviewRowProps) {
  const { t } = useTranslation();
  return (
    <ListItem
      title={
        <Text variant="caption" color="textTertiary">
          {label}
        </Text>
      }
      chevron
      onPress={onPress}
    >
      <Text
        variant={mono && value ? 'codeInline' : 'bodyLarge'}
        color={value ? 'textPrimary' : 'textTertiary'}
        numberOfLines={1}
      >
        {value || t('notSet')}
      </Text>
    </ListItem>
  );
}

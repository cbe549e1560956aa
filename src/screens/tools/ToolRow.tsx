import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { Icon, ListGroup, ListItem, Switch, type RowPosition } from '../../components';
import { createStyles } from '../../theme';
import type { ToolSummary } from '../../tools';

interface ToolRowProps extends RowPosition {
  tool: ToolSummary;
  onEnabledChange: (toolIds: string[], enabled: boolean) => void;
  onAutoApproveChange: (toolId: string, autoApprove: boolean) => void;
}

/** Pressing the text shows the whole description, which is what the model reads. */
export const ToolRow = memo(function ToolRow({
  tool,
  onEnabledChange,
  onAutoApproveChange,
  ...position
}: ToolRowProps) {
  const { t } = useTranslation('tools');
  const styles = useStyles();
  const [isExpanded, setIsExpanded] = useState(false);

  return (
    <ListGroup {...position}>
      <View style={styles.row}>
        <Pressable
          role="checkbox"
          aria-label={t('toolList.enableTool', { name: tool.name })}
          aria-checked={tool.enabled}
          onPress={() => onEnabledChange([tool.id], !tool.enabled)}
          style={({ pressed }) => [styles.checkbox, pressed && styles.pressed]}
        >
          <Icon
            icon={tool.enabled ? SquareCheck : Square}
            color={tool.enabled ? 'accent' : 'outline'}
          />
        </Pressable>
        <View style={styles.item}>
          <ListItem
            mono
            title={tool.name}
            subtitle={tool.description.trim()}
            numberOfLines={isExpanded ? 0 : 2}
            aria-expanded={isExpanded}
            onPress={() => setIsExpanded(!isExpanded)}
            control={
              tool.enabled && (
                <Switch
                  accessibilityLabel={t('toolList.autoApproveTool', { name: tool.name })}
                  value={tool.autoApprove}
                  onValueChange={autoApprove => onAutoApproveChange(tool.id, autoApprove)}
                />
              )
            }
          />
        </View>
      </View>
    </ListGroup>
  );
});

const useStyles = createStyles(({ spacing }) => ({
  row: { flexDirection: 'row' },
  // The touch target covers the list item's own left padding.
  checkbox: {
    width: 48,
    marginRight: -spacing.rowPadding,
    zIndex: 1,
    alignItems: 'center',
    justifyContent: 'center',
  },
  pressed: { opacity: 0.6 },
  item: { flex: 1 },
}));

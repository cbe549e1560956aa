import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, SearchField, Text } from '../../components';
import { createStyles } from '../../theme';
import type { ToolSummary } from '../../tools';

interface ToolFilterProps {
  query: string;
  onQueryChange: (query: string) => void;
  /** The tools that match `query`. "Turn all on" and "Turn all off" apply to them. */
  matches: ToolSummary[];
  onEnabledChange: (toolIds: string[], enabled: boolean) => void;
}

export function ToolFilter({ query, onQueryChange, matches, onEnabledChange }: ToolFilterProps) {
  const { t } = useTranslation('tools');
  const styles = useStyles();
  const hasEnabledTool = matches.some(tool => tool.enabled);
  const toolIds = matches.map(tool => tool.id);

  return (
    <>
      <SearchField placeholder={t('toolList.search')} value={query} onChangeText={onQueryChange} />
      <View style={styles.columnHeaders}>
        <Button
          label={t(hasEnabledTool ? 'toolList.disableAll' : 'toolList.enableAll')}
          variant="text"
          compact
          disabled={matches.length === 0}
          onPress={() => onEnabledChange(toolIds, !hasEnabledTool)}
        />
        <Text variant="caption" color="textTertiary">
          {t('toolList.autoApprove')}
        </Text>
      </View>
    </>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  columnHeaders: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingRight: spacing.space4,
  },
}));

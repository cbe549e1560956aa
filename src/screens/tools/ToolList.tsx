import Wrench from 'lucide-react-native/icons/wrench';
import { useCallback, useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  Button,
  EmptyState,
  Footnote,
  FormFlatList,
  getRowPosition,
  ListGroup,
  QueryStatus,
  SectionHeader,
  useSnackbar,
} from '../../components';
import {
  useListServerToolsQuery,
  useSetToolAutoApproveMutation,
  useSetToolsEnabledMutation,
} from '../../state/toolsApi';
import { createStyles } from '../../theme';
import type { ToolServerSummary, ToolSummary } from '../../tools';
import { ToolFilter } from './ToolFilter';
import { ToolRow } from './ToolRow';

const MAX_UNFILTERED_TOOL_COUNT = 10;
/** Keeps `footer` within reach until the user asks for every tool. */
const MAX_COLLAPSED_TOOL_COUNT = 30;

interface ToolListProps {
  /** `undefined` for a server that is not saved yet. */
  server: ToolServerSummary | undefined;
  header: ReactNode;
  footer: ReactNode;
}

/** The editor's scrolling content. It is one virtualised list, because a server can have 500 tools. */
export function ToolList({ server, header, footer }: ToolListProps) {
  const { t } = useTranslation('tools');
  const styles = useStyles();
  const [query, setQuery] = useState('');
  const [isExpanded, setIsExpanded] = useState(false);
  const serverId = server?.id ?? '';
  const toolsQuery = useListServerToolsQuery(serverId, { skip: !server });
  const { setEnabled, setAutoApprove } = useToolSwitches(serverId);

  const { toolCount = 0, enabledToolCount = 0 } = server ?? {};
  const hasFilter = toolCount > MAX_UNFILTERED_TOOL_COUNT || query !== '';
  const matches = useMemo(
    () => filterTools(toolsQuery.data ?? [], query),
    [toolsQuery.data, query]
  );
  const rows = isExpanded ? matches : matches.slice(0, MAX_COLLAPSED_TOOL_COUNT);

  return (
    <FormFlatList
      data={rows}
      renderItem={({ item, index }) => (
        <ToolRow
          tool={item}
          onEnabledChange={setEnabled}
          onAutoApproveChange={setAutoApprove}
          {...getRowPosition(index, rows.length)}
        />
      )}
      ListHeaderComponent={
        <>
          <View style={styles.blocks}>{header}</View>
          {toolCount === 0 ? (
            <SectionHeader title={t('toolList.title')} />
          ) : (
            <SectionHeader
              title={t('toolList.titleWithCount', { toolCount })}
              detail={
                hasFilter
                  ? t('toolList.enabledCount', { enabledToolCount, toolCount })
                  : t('toolList.autoApprove')
              }
            />
          )}
          {hasFilter && (
            <ToolFilter
              query={query}
              onQueryChange={setQuery}
              matches={matches}
              onEnabledChange={setEnabled}
            />
          )}
        </>
      }
      ListEmptyComponent={
        toolCount > 0 && !toolsQuery.data?.length ? (
          <QueryStatus query={toolsQuery} inline />
        ) : (
          <EmptyToolList server={server} />
        )
      }
      ListFooterComponent={
        <View style={[styles.blocks, styles.footer]}>
          {rows.length < matches.length && (
            <Button
              label={t('toolList.showAll', { toolCount: matches.length })}
              variant="tonal"
              onPress={() => setIsExpanded(true)}
            />
          )}
          {rows.length > 0 && <Footnote>{t('toolList.note')}</Footnote>}
          {footer}
        </View>
      }
      windowSize={7}
    />
  );
}

function EmptyToolList({ server }: Pick<ToolListProps, 'server'>) {
  const { t } = useTranslation('tools');
  const reason = getEmptyReason(server);
  return (
    <ListGroup>
      <EmptyState
        compact
        icon={Wrench}
        title={t(`toolList.empty.${reason}.title`)}
        description={t(`toolList.empty.${reason}.description`)}
      />
    </ListGroup>
  );
}

function useToolSwitches(serverId: string) {
  const { showError } = useSnackbar();
  const [setToolsEnabled] = useSetToolsEnabledMutation();
  const [setToolAutoApprove] = useSetToolAutoApproveMutation();
  return {
    setEnabled: useCallback(
      (toolIds: string[], enabled: boolean) =>
        setToolsEnabled({ serverId, toolIds, enabled }).unwrap().catch(showError),
      [serverId, setToolsEnabled, showError]
    ),
    setAutoApprove: useCallback(
      (toolId: string, autoApprove: boolean) =>
        setToolAutoApprove({ serverId, toolId, autoApprove }).unwrap().catch(showError),
      [serverId, setToolAutoApprove, showError]
    ),
  };
}

function getEmptyReason(server: ToolServerSummary | undefined) {
  if (server?.toolCount) return 'noMatch';
  return server?.status === 'ok' ? 'noTools' : 'notConnected';
}

function filterTools(tools: ToolSummary[], query: string): ToolSummary[] {
  const searchText = query.trim().toLowerCase();
  return tools.filter(tool =>
    `${tool.name} ${tool.description}`.toLowerCase().includes(searchText)
  );
}

const useStyles = createStyles(({ spacing }) => ({
  blocks: { gap: spacing.space12 },
  footer: { paddingTop: spacing.space12 },
}));

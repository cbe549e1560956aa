import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { Fragment, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Context, ContextMessage } from '../../../chat';
import { Icon, ListGroup, ListItem, Text } from '../../../components';
import { useFormatters } from '../../../i18n';
import { joinCaption } from '../../../text';
import { createStyles, useTheme } from '../../../theme';
import {
  contextParts,
  partColors,
  type ContextPart,
  type ContextTokenCounts,
} from './contextParts';

const MAX_LISTED_MESSAGE_COUNT = 20;

interface PartEntry {
  heading?: string;
  text: string;
}

interface PartContent {
  summary?: string;
  entries: PartEntry[];
}

/** The parts of a request in the order in which they are sent. Each expands to its text. */
export function ContextPartList({
  context,
  tokenCounts,
}: {
  context: Context;
  tokenCounts: ContextTokenCounts;
}) {
  const { t } = useTranslation('chat');
  const { formatNumber } = useFormatters();
  const { colors } = useTheme();
  const styles = useStyles();
  const contents = usePartContents(context);
  const [expandedPart, setExpandedPart] = useState<ContextPart | null>(null);

  return (
    <ListGroup>
      {contextParts
        .filter(part => tokenCounts[part] > 0)
        .map(part => {
          const isExpanded = part === expandedPart;
          return (
            <Fragment key={part}>
              <ListItem
                leading={
                  <View style={[styles.swatch, { backgroundColor: colors[partColors[part]] }]} />
                }
                title={t(`inspector.parts.${part}`)}
                titleAccessory={
                  <Text variant="footnote" color="textTertiary">
                    {contents[part].summary}
                  </Text>
                }
                value={formatNumber(tokenCounts[part])}
                accessory={
                  <Icon
                    icon={isExpanded ? ChevronDown : ChevronRight}
                    size={16}
                    color="textTertiary"
                  />
                }
                aria-expanded={isExpanded}
                onPress={() => setExpandedPart(isExpanded ? null : part)}
              />
              {isExpanded &&
                contents[part].entries.map(({ heading, text }, index) => (
                  <View key={index} style={styles.entry}>
                    {!!heading && (
                      <Text variant="caption" font="semiBold" color="textTertiary">
                        {heading}
                      </Text>
                    )}
                    <Text variant="footnote" color="textSecondary" selectable>
                      {text}
                    </Text>
                  </View>
                ))}
            </Fragment>
          );
        })}
    </ListGroup>
  );
}

function usePartContents({
  systemPrompt,
  citations,
  history,
  currentTurn,
  tools,
}: Context): Record<ContextPart, PartContent> {
  const { t } = useTranslation('chat');
  const unlistedCount = history.length - MAX_LISTED_MESSAGE_COUNT;

  function describeMessage({ role, content, images, toolCalls }: ContextMessage): PartEntry {
    return {
      heading: joinCaption([
        t(`inspector.roles.${role}`),
        images.length > 0 && t('inspector.photoCount', { count: images.length }),
      ]),
      text: [content, ...toolCalls.map(call => `${call.name}(${call.argumentsJson})`)]
        .join('\n')
        .trim(),
    };
  }

  return {
    systemPrompt: { entries: [{ text: systemPrompt }] },
    documents: {
      summary: t('inspector.passageCount', { count: citations.length }),
      entries: citations.map(({ documentName, similarity, text }) => ({
        heading: joinCaption([
          documentName,
          similarity !== null && t('inspector.match', { similarity: similarity.toFixed(2) }),
        ]),
        text,
      })),
    },
    history: {
      summary: t('inspector.messageCount', { count: history.length }),
      entries: [
        ...(unlistedCount > 0
          ? [{ text: t('inspector.earlierMessages', { count: unlistedCount }) }]
          : []),
        ...history.slice(-MAX_LISTED_MESSAGE_COUNT).map(describeMessage),
      ],
    },
    currentTurn: { entries: currentTurn.map(describeMessage) },
    tools: {
      summary: t('inspector.toolCount', { count: tools.length }),
      entries: tools.map(({ name, description }) => ({ heading: name, text: description })),
    },
  };
}

const useStyles = createStyles(({ spacing }) => ({
  swatch: { width: 10, height: 10, borderRadius: 3 },
  entry: {
    gap: 2,
    paddingLeft: 36,
    paddingRight: spacing.rowPadding,
    paddingBottom: spacing.space12,
  },
}));

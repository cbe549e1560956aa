import type { ReactElement } from 'react';
import { SectionList, type SectionListProps } from 'react-native';

import { getRowPosition, ListGroup, SectionHeader, type Action } from '../../components';
import { createStyles } from '../../theme';

export interface RowGroup<Row> {
  key: string;
  title: string;
  action?: Action;
  data: Row[];
}

interface GroupedListProps<Row> extends Pick<SectionListProps<Row>, 'onEndReached'> {
  /** A group without rows is left out. */
  groups: RowGroup<Row>[];
  renderRow: (row: Row) => ReactElement;
}

/** One virtualised list of titled panels. */
export function GroupedList<Row extends { key: string }>({
  groups,
  renderRow,
  onEndReached,
}: GroupedListProps<Row>) {
  const styles = useStyles();
  return (
    <SectionList<Row, RowGroup<Row>>
      sections={groups.filter(group => group.data.length > 0)}
      renderSectionHeader={({ section }) => (
        <SectionHeader title={section.title} action={section.action} />
      )}
      renderItem={({ item, index, section }) => (
        <ListGroup {...getRowPosition(index, section.data.length)}>{renderRow(item)}</ListGroup>
      )}
      onEndReached={onEndReached}
      initialNumToRender={16}
      windowSize={7}
      stickySectionHeadersEnabled={false}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={styles.content}
    />
  );
}

const useStyles = createStyles(({ sizes, spacing }) => ({
  content: { paddingHorizontal: spacing.screenMargin, paddingBottom: sizes.floatingButtonInset },
}));

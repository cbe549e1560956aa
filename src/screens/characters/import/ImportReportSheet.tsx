import { useIsFocused } from '@react-navigation/native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';

import type { CardImportResult } from '../../../characters';
import {
  BottomSheet,
  Button,
  getRowPosition,
  IconTile,
  ListGroup,
  ListItem,
  SheetFlatList,
  useListContentStyle,
} from '../../../components';
import { useDescribeImport } from './useDescribeImport';

const resultIcons = { success: CircleCheck, warning: TriangleAlert, error: CircleAlert };

export interface ImportReportSheetProps {
  /** The sheet is open while there are results, and returns after a visit to the editor. */
  results: readonly CardImportResult[];
  onOpenCharacter: (characterId: string) => void;
  onClose: () => void;
}

export function ImportReportSheet({ results, onOpenCharacter, onClose }: ImportReportSheetProps) {
  const { t } = useTranslation(['characters', 'common']);
  const contentStyle = useListContentStyle();
  const isFocused = useIsFocused();
  const importedCount = results.filter(result => result.status === 'imported').length;

  return (
    <BottomSheet
      visible={isFocused && results.length > 0}
      onClose={onClose}
      title={t('import.reportTitle', { importedCount, fileCount: results.length })}
      scrollable={false}
      footer={<Button label={t('common:done')} onPress={onClose} />}
    >
      <SheetFlatList
        data={results}
        contentContainerStyle={contentStyle}
        renderItem={({ item, index }) => (
          <ListGroup {...getRowPosition(index, results.length)}>
            <ResultRow result={item} onOpenCharacter={onOpenCharacter} />
          </ListGroup>
        )}
      />
    </BottomSheet>
  );
}

interface ResultRowProps {
  result: CardImportResult;
  onOpenCharacter: (characterId: string) => void;
}

function ResultRow({ result, onOpenCharacter }: ResultRowProps) {
  const describeImport = useDescribeImport();
  const { tone, title, description } = describeImport(result);
  const rowProps = {
    leading: <IconTile icon={resultIcons[tone]} tone={tone} />,
    subtitle: description,
    numberOfLines: 0,
  };
  if (result.status === 'rejected') return <ListItem title={title} {...rowProps} />;

  return (
    <ListItem
      title={result.name}
      chevron
      onPress={() => onOpenCharacter(result.characterId)}
      {...rowProps}
    />
  );
}

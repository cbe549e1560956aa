import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { BottomSheet, ListGroup, ListItem, RadioRow } from '../../components';
import { reasoningEfforts } from '../../providers';

interface ReasoningEffortRowProps {
  value: string | null;
  defaultValue?: string | null;
  onChange: (value: string | null) => void;
}

export function ReasoningEffortRow({ value, defaultValue, onChange }: ReasoningEffortRowProps) {
  const { t } = useTranslation(['models', 'common']);
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const options = [
    { value: null, label: t('common:number.auto') },
    ...reasoningEfforts.map(effort => ({ value: effort, label: t(`reasoningEfforts.${effort}`) })),
  ];

  function selectValue(nextValue: string | null) {
    onChange(nextValue);
    setIsSheetVisible(false);
  }

  return (
    <>
      <ListItem
        title={t('parameters.reasoningEffort')}
        value={options.find(option => option.value === value)?.label ?? String(value)}
        chevron
        onPress={() => setIsSheetVisible(true)}
      />
      <BottomSheet
        visible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
        title={t('parameters.reasoningEffort')}
        subtitle={t('parameters.reasoningEffortHint')}
      >
        <ListGroup>
          {options.map(option => (
            <RadioRow
              key={option.label}
              title={option.label}
              value={option.value === defaultValue ? t('parameters.modelDefault') : undefined}
              selected={option.value === value}
              onPress={() => selectValue(option.value)}
            />
          ))}
        </ListGroup>
      </BottomSheet>
    </>
  );
}

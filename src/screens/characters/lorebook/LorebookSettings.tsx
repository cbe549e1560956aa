import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { DEFAULT_SCAN_DEPTH } from '../../../characters';
import { ListGroup, NumberField, SwitchRow } from '../../../components';
import type { Lorebook } from '../../../core';

interface LorebookSettingsProps {
  lorebook: Lorebook;
  onChange: (lorebook: Lorebook) => void;
}

export function LorebookSettings({ lorebook, onChange }: LorebookSettingsProps) {
  const { t } = useTranslation('characters');
  return (
    <ListGroup>
      <CountField
        label={t('lorebook.scanDepth')}
        placeholder={String(DEFAULT_SCAN_DEPTH)}
        max={1000}
        initialCount={lorebook.scan_depth}
        onChange={count => onChange({ ...lorebook, scan_depth: count })}
      />
      <CountField
        label={t('lorebook.tokenBudget')}
        max={1_000_000}
        initialCount={lorebook.token_budget}
        onChange={count => onChange({ ...lorebook, token_budget: count })}
      />
      <SwitchRow
        title={t('lorebook.recursive')}
        subtitle={t('lorebook.recursiveHint')}
        value={lorebook.recursive_scanning ?? false}
        onValueChange={isOn => onChange({ ...lorebook, recursive_scanning: isOn })}
      />
    </ListGroup>
  );
}

interface CountFieldProps {
  label: string;
  placeholder?: string;
  max: number;
  initialCount: number | undefined;
  /** Receives only valid counts. The field keeps an invalid one and shows its error. */
  onChange: (count: number | undefined) => void;
}

function CountField({ initialCount, onChange, ...fieldProps }: CountFieldProps) {
  const [value, setValue] = useState(initialCount ?? null);

  // `onCommit` can wait until the sheet has unmounted, and Save must not miss the value.
  function changeValue(count: number | null) {
    setValue(count);
    if (count === null) onChange(undefined);
    else if (Number.isInteger(count) && count >= 0 && count <= fieldProps.max) onChange(count);
  }

  return <NumberField min={0} optional value={value} onChange={changeValue} {...fieldProps} />;
}

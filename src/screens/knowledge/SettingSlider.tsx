import { useTranslation } from 'react-i18next';

import { SliderField } from '../../components';
import type { KnowledgeBase } from '../../core';
import { settingRanges } from '../../knowledge';
import { useEditedValue } from './useEditedValue';
import { useSaveSettings } from './useSaveSettings';

interface SettingSliderProps {
  knowledgeBase: KnowledgeBase;
  name: keyof typeof settingRanges;
  step: number;
  detail?: string;
  suffix?: string;
  fractionDigits?: number;
}

/** Shows each edit of a numeric setting, and saves it once it is finished and valid. */
export function SettingSlider({ knowledgeBase, name, ...fieldProps }: SettingSliderProps) {
  const { t } = useTranslation('knowledge');
  const saveSettings = useSaveSettings(knowledgeBase.folderId);
  const [value, setValue] = useEditedValue<number | null>(knowledgeBase[name]);

  return (
    <SliderField
      label={t(`settings.${name}`)}
      value={value}
      onChange={setValue}
      onCommit={committedValue => saveSettings({ [name]: committedValue })}
      {...settingRanges[name]}
      {...fieldProps}
    />
  );
}

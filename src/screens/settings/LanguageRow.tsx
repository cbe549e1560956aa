import Languages from 'lucide-react-native/icons/languages';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { BottomSheet, Footnote, ListGroup, ListItem, RadioRow } from '../../components';
import { languages, type Language } from '../../core';
import { resolveLanguage, type AppSettings } from '../../settings';
import { useServices, useSettings } from '../../state/hooks';
import { useChangeSettings } from './useChangeSettings';

/** Not translated, so that a user can find their language from any other. */
const languageNames: Record<Language, string> = { en: 'English', 'zh-Hans': '简体中文' };

export function LanguageRow() {
  const { t } = useTranslation('settings', { keyPrefix: 'language' });
  const { locale } = useServices();
  const { language: setting } = useSettings();
  const changeSettings = useChangeSettings();
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  function selectLanguage(language: AppSettings['language']) {
    setIsSheetVisible(false);
    changeSettings({ language });
  }

  return (
    <>
      <ListItem
        icon={Languages}
        title={t('title')}
        value={setting === 'system' ? t('system') : languageNames[setting]}
        chevron
        onPress={() => setIsSheetVisible(true)}
      />
      <BottomSheet
        visible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
        title={t('title')}
      >
        <ListGroup>
          <RadioRow
            title={t('system')}
            value={languageNames[resolveLanguage('system', locale.getLocales())]}
            selected={setting === 'system'}
            onPress={() => selectLanguage('system')}
          />
          {languages.map(language => (
            <RadioRow
              key={language}
              title={languageNames[language]}
              selected={setting === language}
              onPress={() => selectLanguage(language)}
            />
          ))}
        </ListGroup>
        <Footnote>{t('note')}</Footnote>
      </BottomSheet>
    </>
  );
}

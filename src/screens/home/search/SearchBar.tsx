import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Keyboard, View } from 'react-native';

import { Button, MaxFontScaleContext, SearchField } from '../../../components';
import { createStyles, LARGE_FONT_SCALE } from '../../../theme';

const MAX_QUERY_LENGTH = 200;

interface SearchBarProps {
  /** `null` until the field is focused, and again after Cancel or Back. */
  query: string | null;
  onChange: (query: string | null) => void;
}

export function SearchBar({ query, onChange }: SearchBarProps) {
  const { t } = useTranslation(['home', 'common']);
  const styles = useStyles();
  const isSearching = query !== null;

  const cancelSearch = useCallback(() => {
    Keyboard.dismiss();
    onChange(null);
  }, [onChange]);

  useFocusEffect(
    useCallback(() => {
      if (!isSearching) return;
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        cancelSearch();
        return true;
      });
      return () => subscription.remove();
    }, [isSearching, cancelSearch])
  );

  return (
    <View style={styles.bar}>
      <SearchField
        placeholder={t('search.placeholder')}
        value={query ?? ''}
        maxLength={MAX_QUERY_LENGTH}
        onChangeText={onChange}
        onFocus={() => onChange(query ?? '')}
        style={styles.field}
      />
      {isSearching && (
        <MaxFontScaleContext value={LARGE_FONT_SCALE}>
          <Button
            label={t('common:cancel')}
            variant="text"
            compact
            onPress={cancelSearch}
            style={styles.cancelButton}
          />
        </MaxFontScaleContext>
      )}
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: spacing.space4,
    paddingHorizontal: spacing.screenMargin,
  },
  field: { flex: 1 },
  cancelButton: { marginRight: -spacing.space12 },
}));

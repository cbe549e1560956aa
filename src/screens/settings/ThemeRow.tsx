import SunMoon from 'lucide-react-native/icons/sun-moon';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ListItem, SegmentedControl } from '../../components';
import { themeSettings } from '../../settings';
import { useSettings } from '../../state/hooks';
import { createStyles, useIsNarrowWindow } from '../../theme';
import { useChangeSettings } from './useChangeSettings';

export function ThemeRow() {
  const { t } = useTranslation('settings', { keyPrefix: 'theme' });
  const styles = useStyles();
  const isNarrowWindow = useIsNarrowWindow();
  const settings = useSettings();
  const changeSettings = useChangeSettings();

  const control = (
    <SegmentedControl
      label={t('title')}
      options={themeSettings.map(value => ({ value, label: t(value) }))}
      value={settings.theme}
      onChange={theme => changeSettings({ theme })}
    />
  );

  return isNarrowWindow ? (
    <ListItem icon={SunMoon} title={t('title')}>
      {control}
    </ListItem>
  ) : (
    <ListItem
      icon={SunMoon}
      title={t('title')}
      control={<View style={styles.inlineControl}>{control}</View>}
    />
  );
}

const useStyles = createStyles(({ spacing }) => ({
  inlineControl: { paddingRight: spacing.space12 },
}));

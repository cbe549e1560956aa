import SunMoon from 'lucide-react-native/icons/sun-moon';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { ListItem, SegmentedControl } from '../../components';
import { themeSettings } from '../../settings';
import { useSettings } from '../../state/hooks';
import { createStyles } from '../../theme';
import { useChangeSettings } from './useChangeSettings';

/** The window width, at a font scale of 1, from which the control fits beside the title. */
const MIN_INLINE_WIDTH = 350;

export function ThemeRow() {
  const { t } = useTranslation('settings', { keyPrefix: 'theme' });
  const styles = useStyles();
  const { width, fontScale } = useWindowDimensions();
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

  return width / fontScale >= MIN_INLINE_WIDTH ? (
    <ListItem
      icon={SunMoon}
      title={t('title')}
      control={<View style={styles.inlineControl}>{control}</View>}
    />
  ) : (
    <ListItem icon={SunMoon} title={t('title')}>
      {control}
    </ListItem>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  inlineControl: { paddingRight: spacing.space12 },
}));

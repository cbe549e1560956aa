import Activity from 'lucide-react-native/icons/activity';
import EyeOff from 'lucide-react-native/icons/eye-off';
import KeyRound from 'lucide-react-native/icons/key-round';
import Scale from 'lucide-react-native/icons/scale';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { version } from '../../../package.json';
import {
  AppBar,
  AppLogo,
  Footnote,
  ListGroup,
  ListItem,
  Screen,
  ScreenScrollView,
  Section,
  Text,
} from '../../components';
import type { ScreenProps } from '../../navigation/routes';
import { createStyles } from '../../theme';

const privacyStatements = [
  { key: 'collection', icon: EyeOff },
  { key: 'storage', icon: Smartphone },
  { key: 'keys', icon: KeyRound },
  { key: 'network', icon: Activity },
] as const;

export function AboutScreen({ navigation }: ScreenProps<'About'>) {
  const { t } = useTranslation(['settings', 'common']);
  const styles = useStyles();
  return (
    <Screen>
      <AppBar title={t('about.title')} />
      <ScreenScrollView>
        <View style={styles.header}>
          <AppLogo size={72} />
          <Text variant="title" style={styles.appName}>
            {t('common:appName')}
          </Text>
          <Text variant="footnote" color="textTertiary" selectable>
            {t('about.version', { version })}
          </Text>
        </View>
        <Section title={t('about.privacy')}>
          <ListGroup>
            {privacyStatements.map(({ key, icon }) => (
              <ListItem
                key={key}
                icon={icon}
                title={t(`about.statements.${key}.title`)}
                subtitle={t(`about.statements.${key}.description`)}
                numberOfLines={0}
              />
            ))}
          </ListGroup>
          <Footnote>{t('about.providerNote')}</Footnote>
        </Section>
        <ListGroup>
          <ListItem
            icon={Scale}
            title={t('licenses.title')}
            chevron
            onPress={() => navigation.navigate('Licenses')}
          />
        </ListGroup>
      </ScreenScrollView>
    </Screen>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  header: { alignItems: 'center', gap: 2, paddingTop: spacing.space16 },
  appName: { marginTop: spacing.space8 },
}));

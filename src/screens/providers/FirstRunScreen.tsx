import { useIsFocused } from '@react-navigation/native';
import EyeOff from 'lucide-react-native/icons/eye-off';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import Plus from 'lucide-react-native/icons/plus';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  Button,
  IconTile,
  ListGroup,
  ListItem,
  Screen,
  ScreenFooter,
  ScreenScrollView,
  Text,
} from '../../components';
import type { ScreenProps } from '../../navigation/routes';
import { useListProvidersQuery } from '../../state/providersApi';
import { createStyles } from '../../theme';
import { RestoreButton } from '../backup/RestoreButton';
import { ConnectionDiagram } from './ConnectionDiagram';

const privacyStatements = [
  { key: 'storage', icon: Smartphone },
  { key: 'keys', icon: LockKeyhole },
  { key: 'collection', icon: EyeOff },
] as const;

export function FirstRunScreen({ navigation }: ScreenProps<'FirstRun'>) {
  const { t } = useTranslation('providers');
  const styles = useStyles();
  const isFocused = useIsFocused();
  const { data: providers = [], isFetching } = useListProvidersQuery();
  const hasProvider = !isFetching && providers.length > 0;
  const [isRestoring, setIsRestoring] = useState(false);

  // Testing a provider stores it, so one can exist when the user comes back without saving.
  useEffect(() => {
    if (isFocused && hasProvider && !isRestoring) navigation.reset({ routes: [{ name: 'Tabs' }] });
  }, [isFocused, hasProvider, isRestoring, navigation]);

  return (
    <Screen>
      <ScreenScrollView contentContainerStyle={styles.content}>
        <ConnectionDiagram />
        <View style={styles.introduction}>
          <Text variant="overline" color="accent">
            {t('firstRun.welcome')}
          </Text>
          <Text role="heading" variant="display">
            {t('firstRun.title')}
          </Text>
          <Text variant="bodyLarge" color="textSecondary">
            {t('firstRun.description')}
          </Text>
        </View>
        <ListGroup>
          {privacyStatements.map(({ key, icon }) => (
            <ListItem
              key={key}
              leading={<IconTile icon={icon} />}
              title={t(`firstRun.${key}.title`)}
              subtitle={t(`firstRun.${key}.description`)}
              numberOfLines={0}
            />
          ))}
        </ListGroup>
      </ScreenScrollView>
      <ScreenFooter>
        <Button
          label={t('addProvider')}
          icon={Plus}
          onPress={() => navigation.navigate('ProviderPicker')}
        />
        <RestoreButton onRestoringChange={setIsRestoring} />
      </ScreenFooter>
    </Screen>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  content: { justifyContent: 'center', gap: spacing.space24, paddingTop: spacing.space16 },
  introduction: { gap: spacing.space8, marginTop: spacing.space12 },
}));

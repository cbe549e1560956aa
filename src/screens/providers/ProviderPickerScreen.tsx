import Link from 'lucide-react-native/icons/link';
import Monitor from 'lucide-react-native/icons/monitor';
import { useTranslation } from 'react-i18next';

import {
  AppBar,
  IconTile,
  ListGroup,
  ListItem,
  MonogramTile,
  Screen,
  ScreenScrollView,
  Section,
} from '../../components';
import type { ScreenProps } from '../../navigation/routes';
import { providerPresets, type ProviderPreset } from '../../providers';
import { providerGroups } from './providerGroups';

export function ProviderPickerScreen({ navigation }: ScreenProps<'ProviderPicker'>) {
  const { t } = useTranslation('providers');
  return (
    <Screen>
      <AppBar title={t('addProvider')} />
      <ScreenScrollView>
        {providerGroups.map(group => (
          <Section
            key={group}
            title={t(`groups.${group}.name`)}
            detail={t(`groups.${group}.detail`)}
          >
            <ListGroup>
              {providerPresets
                .filter(preset => preset.group === group)
                .map(preset => (
                  <ListItem
                    key={preset.id}
                    leading={<PresetTile preset={preset} />}
                    title={t(`presets.${preset.id}.title`)}
                    subtitle={t(`presets.${preset.id}.description`)}
                    numberOfLines={0}
                    chevron
                    onPress={() => navigation.navigate('ProviderEditor', { presetId: preset.id })}
                  />
                ))}
            </ListGroup>
          </Section>
        ))}
      </ScreenScrollView>
    </Screen>
  );
}

function PresetTile({ preset: { id, name } }: { preset: ProviderPreset }) {
  if (name === '') return <IconTile icon={id === 'custom' ? Link : Monitor} tone="neutral" />;
  return <MonogramTile name={name} letterCount={id === 'lm_studio' ? 2 : 1} />;
}

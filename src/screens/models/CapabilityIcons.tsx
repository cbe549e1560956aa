import Binary from 'lucide-react-native/icons/binary';
import Eye from 'lucide-react-native/icons/eye';
import Globe from 'lucide-react-native/icons/globe';
import Image from 'lucide-react-native/icons/image';
import MessageSquare from 'lucide-react-native/icons/message-square';
import Wrench from 'lucide-react-native/icons/wrench';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconComponent } from '../../components';
import { modelCapabilities, type ModelCapability } from '../../core';

export const capabilityIcons: Record<ModelCapability, IconComponent> = {
  chat: MessageSquare,
  vision: Eye,
  tools: Wrench,
  search: Globe,
  image: Image,
  embedding: Binary,
};

interface CapabilityIconsProps {
  capabilities: readonly ModelCapability[];
  /** Leaves out a capability that every listed model has. */
  except?: ModelCapability;
}

export function CapabilityIcons({ capabilities, except }: CapabilityIconsProps) {
  const { t } = useTranslation('models');
  return (
    <View style={styles.row}>
      {modelCapabilities
        .filter(capability => capability !== except && capabilities.includes(capability))
        .map(capability => (
          <Icon
            key={capability}
            icon={capabilityIcons[capability]}
            size={16}
            color="textTertiary"
            label={t(`capabilities.${capability}`)}
          />
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 6 },
});

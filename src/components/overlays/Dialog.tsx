import type { ReactNode } from 'react';
import { Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { SafeAreaView } from 'react-native-safe-area-context';

import { createStyles } from '../../theme';
import { FadeInView } from '../primitives/FadeInView';
import { Text } from '../primitives/Text';
import { Overlay, type OverlayProps } from './Overlay';

export interface DialogProps extends OverlayProps {
  title: string;
  message?: string;
  children?: ReactNode;
}

export function Dialog({
  visible,
  onClose,
  title,
  message,
  children,
  footer,
}: DialogProps & { footer: ReactNode }) {
  const styles = useStyles();
  if (!visible) return null;

  return (
    <Overlay visible onClose={onClose}>
      <FadeInView style={styles.scrim}>
        <KeyboardAvoidingView behavior="padding" style={styles.container}>
          <SafeAreaView style={styles.container}>
            <Pressable
              accessible={false}
              tabIndex={-1}
              onPress={() => onClose()}
              style={StyleSheet.absoluteFill}
            />
            <View role="dialog" aria-label={title} style={styles.dialog}>
              <ScrollView
                keyboardShouldPersistTaps="handled"
                alwaysBounceVertical={false}
                contentContainerStyle={styles.content}
              >
                <View style={styles.texts}>
                  <Text role="heading" variant="title">
                    {title}
                  </Text>
                  {!!message && <Text color="textSecondary">{message}</Text>}
                </View>
                {children}
              </ScrollView>
              {footer}
            </View>
          </SafeAreaView>
        </KeyboardAvoidingView>
      </FadeInView>
    </Overlay>
  );
}

const useStyles = createStyles(({ colors, radius, spacing }) => ({
  scrim: { flex: 1, backgroundColor: colors.scrim },
  container: { flex: 1, justifyContent: 'center' },
  dialog: {
    flexShrink: 1,
    gap: spacing.space20,
    margin: spacing.space24,
    padding: spacing.space20,
    borderRadius: radius.sheet,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  content: { gap: spacing.space16 },
  texts: { gap: spacing.space8 },
}));

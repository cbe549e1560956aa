import ArrowUp from 'lucide-react-native/icons/arrow-up';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, useWindowDimensions, View } from 'react-native';

import { createStyles, useTheme } from '../../theme';
import { IconButton } from '../buttons/IconButton';
import { TextInput } from '../fields/TextInput';
import { useHaptics } from '../primitives/haptics';
import { usePressLock } from '../primitives/usePressLock';

const MAX_LINE_COUNT = 6;
const INPUT_PADDING_TOP = 12;

interface ComposerFrameProps {
  /** The input's accessible name. */
  label: string;
  placeholder?: string;
  text: string;
  onChangeText: (text: string) => void;
  canSend: boolean;
  onSend: () => void;
  /** Replaces Send with Stop. */
  isRunning: boolean;
  onStop: () => void;
  /** Shown above the input. */
  header?: ReactNode;
  /** An icon button before `children`. */
  leadingButton?: ReactNode;
  /** The controls to the left of Send. */
  children?: ReactNode;
}

export function ComposerFrame(props: ComposerFrameProps) {
  const { label, placeholder = label, isRunning } = props;
  const { t } = useTranslation('chat');
  const styles = useStyles();
  const haptics = useHaptics();
  const sendLock = usePressLock();
  const stopLock = usePressLock();
  const { lineHeight } = useTheme().typography.bodyLarge;
  const { fontScale, height } = useWindowDimensions();
  const maxHeight = Math.min(
    INPUT_PADDING_TOP + MAX_LINE_COUNT * lineHeight * fontScale,
    height / 4
  );

  function handleSend() {
    haptics.playFeedback('impact');
    stopLock.lockPresses();
    props.onSend();
  }

  function handleStop() {
    haptics.playFeedback('impact');
    sendLock.lockPresses();
    props.onStop();
  }

  return (
    <View style={styles.frame}>
      {props.header}
      <TextInput
        aria-label={label}
        placeholder={placeholder}
        value={props.text}
        onChangeText={props.onChangeText}
        multiline
        style={[styles.input, { maxHeight }]}
      />
      <View style={styles.toolbar}>
        {props.leadingButton}
        <View style={[styles.controls, !props.leadingButton && styles.inset]}>
          {props.children}
        </View>
        {isRunning ? (
          <Pressable
            role="button"
            aria-label={t('composer.stop')}
            disabled={stopLock.isLocked}
            onPress={handleStop}
            style={({ pressed }) => [styles.stopTarget, pressed && styles.pressed]}
          >
            <View style={styles.stopCircle}>
              <View style={styles.stopSquare} />
            </View>
          </Pressable>
        ) : (
          <IconButton
            icon={ArrowUp}
            label={t('composer.send')}
            variant="filled"
            size={20}
            disabled={!props.canSend || sendLock.isLocked}
            onPress={handleSend}
          />
        )}
      </View>
    </View>
  );
}

const centered = { alignItems: 'center', justifyContent: 'center' } as const;

const useStyles = createStyles(({ colors, opacity, radius, sizes, spacing }) => ({
  frame: {
    borderRadius: radius.sheet,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    backgroundColor: colors.surface,
  },
  input: {
    minHeight: sizes.touchTarget,
    paddingTop: INPUT_PADDING_TOP,
    paddingHorizontal: spacing.rowPadding,
  },
  toolbar: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    paddingRight: spacing.space4,
    paddingBottom: spacing.space4,
  },
  controls: { flex: 1, flexDirection: 'row', alignItems: 'center' },
  inset: { paddingLeft: spacing.space8 },
  stopTarget: { ...centered, width: sizes.touchTarget, height: sizes.touchTarget },
  stopCircle: {
    ...centered,
    width: 36,
    height: 36,
    borderRadius: radius.full,
    backgroundColor: colors.textPrimary,
  },
  stopSquare: { width: 12, height: 12, borderRadius: 2, backgroundColor: colors.background },
  pressed: { opacity: opacity.pressed },
}));

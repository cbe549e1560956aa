import {
  createContext,
  useContext,
  useMemo,
  useState,
  type Dispatch,
  type ReactNode,
  type SetStateAction,
} from 'react';
import { View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { Snackbar as PaperSnackbar } from 'react-native-paper';

import { useTranslateError } from '../../i18n';
import { createStyles, tones, useIsLargeText, type Tone } from '../../theme';
import { Button, type Action } from '../buttons/Button';
import { Icon } from '../primitives/Icon';
import { Text } from '../primitives/Text';
import { toneIcons } from './Banner';
import { useVoiceOverAnnouncement } from './useVoiceOverAnnouncement';

const DURATION_MS = 4000;
const DURATION_WITH_ACTION_MS = 8000;

interface SnackbarMessage {
  title: string;
  description?: string;
  /** Adds the tone's icon. */
  tone?: Tone;
  action?: Action;
}

interface SnackbarControls {
  /** Replaces the current message, if there is one. */
  showSnackbar: (message: SnackbarMessage) => void;
  /** Shows the translation of a thrown value or a stored `ErrorInfo`. */
  showError: (error: unknown, action?: Action) => void;
}

const SnackbarContext = createContext<SnackbarControls | null>(null);

/** Sets the distance above the bottom inset at which snackbars appear. `null` is the default. */
export const SetSnackbarOffsetContext = createContext<Dispatch<
  SetStateAction<number | null>
> | null>(null);

export function useSnackbar(): SnackbarControls {
  const controls = useContext(SnackbarContext);
  if (!controls) throw new Error('useSnackbar was called outside SnackbarProvider');
  return controls;
}

export function SnackbarProvider({ children }: { children: ReactNode }) {
  const translateError = useTranslateError();
  const [current, setCurrent] = useState<{ key: number; message: SnackbarMessage } | null>(null);
  const [offset, setOffset] = useState<number | null>(null);

  const controls = useMemo<SnackbarControls>(() => {
    function showSnackbar(message: SnackbarMessage) {
      setCurrent(previous => ({ key: (previous?.key ?? 0) + 1, message }));
    }
    return {
      showSnackbar,
      showError: (error, action) =>
        showSnackbar({ ...translateError(error), tone: 'error', action }),
    };
  }, [translateError]);

  return (
    <SnackbarContext value={controls}>
      <SetSnackbarOffsetContext value={setOffset}>{children}</SetSnackbarOffsetContext>
      {current && (
        <Snackbar
          key={current.key}
          {...current.message}
          offset={offset}
          onDismiss={() => setCurrent(null)}
        />
      )}
    </SnackbarContext>
  );
}

function Snackbar({
  title,
  description,
  tone,
  action,
  offset,
  onDismiss,
}: SnackbarMessage & { offset: number | null; onDismiss: () => void }) {
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  useVoiceOverAnnouncement(title);

  function runAction() {
    onDismiss();
    action?.onPress();
  }

  const actionButton = action && (
    <Button
      label={action.label}
      variant="text"
      compact
      onPress={runAction}
      style={isLargeText ? styles.stackedAction : styles.inlineAction}
    />
  );

  return (
    <KeyboardStickyView style={[styles.container, offset !== null && { bottom: offset }]}>
      <PaperSnackbar
        visible
        elevation={0}
        duration={action ? DURATION_WITH_ACTION_MS : DURATION_MS}
        onDismiss={onDismiss}
        wrapperStyle={styles.wrapper}
        style={styles.surface}
        contentStyle={styles.content}
      >
        <View style={styles.row}>
          {tone && <Icon icon={toneIcons[tone]} color={tones[tone].foreground} />}
          <View style={styles.texts}>
            <Text font="medium">{title}</Text>
            {!!description && (
              <Text variant="footnote" color="textSecondary">
                {description}
              </Text>
            )}
          </View>
          {!isLargeText && actionButton}
        </View>
        {isLargeText && actionButton}
      </PaperSnackbar>
    </KeyboardStickyView>
  );
}

const useStyles = createStyles(({ colors, radius, sizes, spacing }) => ({
  // The default offset clears the tab bar, or the footer button of a pushed screen.
  container: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: sizes.tabBar + spacing.space12,
    pointerEvents: 'box-none',
  },
  wrapper: { position: 'relative' },
  surface: {
    marginHorizontal: spacing.screenMargin,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    backgroundColor: colors.surfaceVariant,
  },
  content: { marginHorizontal: spacing.rowPadding, marginVertical: 0 },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.space12 },
  texts: { flex: 1, paddingVertical: 13 },
  inlineAction: { maxWidth: '45%', marginHorizontal: -spacing.space12 },
  stackedAction: { alignSelf: 'flex-end', marginTop: -spacing.space12 },
}));

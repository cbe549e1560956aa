import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, ButtonPair, Icon, MonogramTile, Text } from '../../components';
import { MAX_TOOL_ROUNDS, type ToolRun } from '../../core';
import { createStyles } from '../../theme';
import type { ToolApprovalDecision } from '../../tools';
import { ToolText } from './ToolText';
import type { PressLock } from '../../components/primitives/usePressLock';

interface ToolApprovalCardProps {
  run: ToolRun;
  /** Counts from 1. */
  round: number;
  lock: PressLock;
  onDecide: (decision: ToolApprovalDecision) => void;
}

export function ToolApprovalCard({ run, round, lock, onDecide }: ToolApprovalCardProps) {
  const { t } = useTranslation('tools');
  const styles = useStyles();
  const { serverName = '', host = '' } = run.target ?? {};

  const getDecisionProps = (decision: ToolApprovalDecision) => ({
    disabled: lock.isLocked,
    onPress: () => {
      lock.lockPresses();
      onDecide(decision);
    },
  });

  return (
    <View style={styles.card}>
      <View style={styles.header}>
        <Icon icon={ShieldAlert} size={16} color="warning" />
        <Text role="heading" variant="footnote" font="semiBold" color="warning" style={styles.fill}>
          {t('approval.title')}
        </Text>
        <Text variant="caption" font="medium" color="warning" style={styles.round}>
          {t('approval.round', { round, maxRound: MAX_TOOL_ROUNDS })}
        </Text>
      </View>
      <View style={styles.body}>
        <View style={styles.tool}>
          <MonogramTile name={serverName} />
          <View style={styles.fill}>
            <Text variant="codeInline" font="monoMedium">
              {run.toolName}
            </Text>
            <Text variant="footnote" color="textTertiary">{`${serverName} · ${host}`}</Text>
          </View>
        </View>
        <ToolText text={run.argumentsJson} isJson />
        <View>
          <ButtonPair>
            <Button
              label={t('approval.deny')}
              variant="outlined"
              tone="error"
              {...getDecisionProps('deny')}
            />
            <Button label={t('approval.allow')} {...getDecisionProps('allow')} />
          </ButtonPair>
          <Button
            label={t('approval.alwaysAllow')}
            variant="text"
            {...getDecisionProps('always_allow')}
            style={styles.alwaysAllow}
          />
        </View>
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors, radius, spacing }) => ({
  card: {
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.card,
    backgroundColor: colors.surface,
    overflow: 'hidden',
  },
  header: {
    minHeight: 36,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.space8,
    paddingHorizontal: spacing.space12,
    paddingVertical: spacing.space4,
    backgroundColor: colors.warningContainer,
  },
  round: { maxWidth: '45%' },
  body: { gap: spacing.space12, paddingHorizontal: spacing.space12, paddingTop: spacing.space12 },
  tool: { flexDirection: 'row', alignItems: 'center', gap: spacing.space12 },
  alwaysAllow: { marginVertical: 2 },
  fill: { flex: 1 },
}));

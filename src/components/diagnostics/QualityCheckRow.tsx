import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatQualityLimit, formatQualityValue } from '@/lib/analysis/quality/schedule-quality';
import type { QualityResult } from '@/lib/analysis/quality/types';
import { formatCount } from '@/lib/text/quantities';
import { useDisplayFormat } from '@/state/hooks';
import type { ColorName } from '@/theme';

import { AppText } from '../common/AppText';
import { Icon, type IconName } from '../common/Icon';
import { ListRow } from '../common/ListRow';

const CHEVRON_SIZE = 17;

const APPEARANCES: Record<QualityResult['status'], { icon: IconName; iconColor: ColorName; valueColor: ColorName }> = {
  failed: { icon: 'alert-circle', iconColor: 'amber', valueColor: 'amber' },
  passed: { icon: 'checkmark-circle', iconColor: 'green', valueColor: 'text' },
  'not-applicable': { icon: 'remove-circle-outline', iconColor: 'textSecondary', valueColor: 'textSecondary' },
};

interface QualityCheckRowProps {
  result: QualityResult;
  isExpanded: boolean;
  onToggle(): void;
}

export function QualityCheckRow({ result, isExpanded, onToggle }: QualityCheckRowProps): ReactNode {
  const format = useDisplayFormat();
  const { title, meaning, limit } = result.check;
  const { icon, iconColor, valueColor } = APPEARANCES[result.status];
  const isMeasured = result.status !== 'not-applicable';
  const subtitle = isMeasured ? meaning : result.reason;
  const valueText = isMeasured ? formatQualityValue(result.value, limit, format) : '—';
  const limitText = formatQualityLimit(limit, format);
  const taskCount = isMeasured ? result.nodes.length : 0;
  const actionText = `${isExpanded ? 'Hide' : 'Show'} ${formatCount(taskCount, 'task')}`;

  return (
    <ListRow
      title={title}
      subtitle={subtitle}
      icon={icon}
      iconColor={iconColor}
      accessory={
        <View style={styles.accessory}>
          <View style={styles.figures}>
            <AppText variant="bodyStrong" color={valueColor} hasTabularDigits isCompact>
              {valueText}
            </AppText>
            <AppText variant="micro" color="textSecondary" isCompact>
              {limitText}
            </AppText>
          </View>
          <View style={styles.chevron}>
            {taskCount > 0 && (
              <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={CHEVRON_SIZE} color="textSecondary" />
            )}
          </View>
        </View>
      }
      accessibilityLabel={`${title}: ${valueText}, ${limitText}. ${subtitle}. ${actionText}`}
      onPress={taskCount > 0 ? onToggle : undefined}
    />
  );
}

const styles = StyleSheet.create({
  accessory: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  figures: { alignItems: 'flex-end' },
  chevron: { width: CHEVRON_SIZE },
});

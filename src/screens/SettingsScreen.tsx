import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { BackupActionRows } from '@/components/backup/BackupActionRows';
import { ChoiceRow } from '@/components/common/ChoiceRow';
import { Header } from '@/components/common/Header';
import { ListRow } from '@/components/common/ListRow';
import { Screen, ScreenScrollView } from '@/components/common/Screen';
import { SectionHeader } from '@/components/common/SectionHeader';
import { Segments } from '@/components/common/Segments';
import { CurrencyRow } from '@/components/settings/CurrencyRow';
import { DefaultWorkingTime } from '@/components/settings/DefaultWorkingTime';
import { BackupRow } from '@/components/storage/BackupRow';
import { getSampleDay, listWeekdays } from '@/lib/settings/working-week';
import { useServices } from '@/services/services-context';
import { useDisplayFormat, useSettings } from '@/state/hooks';
import { useStores } from '@/state/stores-context';
import { spacing } from '@/theme';

const APPEARANCE_OPTIONS = [
  { value: 'system', label: 'System' },
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
] as const;

const ZOOM_OPTIONS = [
  { value: 'day', label: 'Day' },
  { value: 'week', label: 'Week' },
  { value: 'month', label: 'Month' },
] as const;

const PRIVACY_TEXT =
  'Ganttfold has no account, collects nothing and never uses the network. Your plans leave this phone only when you ' +
  'share them, or through your phone’s own backup or transfer.';

export function SettingsScreen(): ReactNode {
  const settings = useSettings();
  const { update } = useStores().settings.getState();
  const { appVersion } = useServices();
  const { formatLongWeekday } = useDisplayFormat();
  const weekdayChoices = listWeekdays(1).map((value) => ({ value, label: formatLongWeekday(getSampleDay(value)) }));

  return (
    <Screen header={<Header title="Settings" />}>
      <ScreenScrollView>
        <SectionHeader title="Appearance" />
        <Segments
          label="Appearance"
          options={APPEARANCE_OPTIONS}
          value={settings.appearance}
          onChange={(appearance) => update({ appearance })}
          style={styles.segments}
        />
        <ChoiceRow
          icon="today-outline"
          title="First day of week"
          choices={weekdayChoices}
          value={settings.weekStart}
          onChange={(weekStart) => update({ weekStart })}
        />
        <ChoiceRow
          icon="expand-outline"
          title="Default zoom"
          choices={ZOOM_OPTIONS}
          value={settings.defaultZoom}
          onChange={(defaultZoom) => update({ defaultZoom })}
        />

        <SectionHeader title="For new projects" />
        <CurrencyRow value={settings.currency} onChange={(currency) => update({ currency })} />
        <DefaultWorkingTime />

        <SectionHeader title="Your plans" />
        <BackupActionRows />
        <BackupRow />

        <SectionHeader title="About" />
        <ListRow icon="information-circle-outline" title="Version" value={appVersion} />
        <ListRow icon="lock-closed-outline" title="Privacy" subtitle={PRIVACY_TEXT} />
      </ScreenScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  segments: { marginHorizontal: spacing.lg, marginVertical: spacing.sm },
});

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName, ListGroup, ListRow, Text } from '../../components';
import { type Tone, TONES } from '../../components/tones';
import { useIsOnline, useSyncStatus } from '../../runtime';
import { radii, spacing, useTheme } from '../../theme';
import { OfflineBanner } from './SyncBanner';
import { getSyncCondition, type SyncCondition } from './syncCondition';
import { useLastSyncAge } from './useLastSyncAge';

const CONDITION_STYLES: Record<SyncCondition, { icon: IconName; tone: Tone }> = {
  failed: { icon: 'cloud-alert-outline', tone: 'danger' },
  waiting: { icon: 'cloud-upload-outline', tone: 'warning' },
  neverSynced: { icon: 'cloud-download-outline', tone: 'neutral' },
  synced: { icon: 'cloud-check-outline', tone: 'primary' },
};

export function SyncOverview(): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const isOnline = useIsOnline();
  const condition = useSyncStatus(getSyncCondition);
  const unsentCount = useSyncStatus((status) => status.unsentCount);
  const lastSyncAge = useLastSyncAge();
  const { icon, tone } = CONDITION_STYLES[condition];

  return (
    <>
      {!isOnline && <OfflineBanner />}
      <View style={styles.summary}>
        <View style={[styles.circle, { backgroundColor: colors[TONES[tone].fill] }]}>
          <Icon name={icon} color={TONES[tone].content} size={44} />
        </View>
        <Text role="heading" variant="title" align="center">
          {t(`sync.headings.${condition}`)}
        </Text>
        <Text variant="bodySmall" color="textMuted" align="center">
          {t(`sync.explanations.${condition}`)}
        </Text>
      </View>
      <ListGroup>
        <ListRow icon="clock-outline" title={t('sync.lastSynced')} value={lastSyncAge} />
        <ListRow
          icon="tray-arrow-up"
          title={t('sync.changesWaiting')}
          value={t('sync.unsentCount', { count: unsentCount })}
        />
      </ListGroup>
    </>
  );
}

const styles = StyleSheet.create({
  summary: { alignItems: 'center', gap: spacing.sm, padding: spacing.sm },
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 88,
    height: 88,
    marginBottom: spacing.xs,
    borderRadius: radii.pill,
  },
});

import { useState } from 'react';
import { AccessibilityInfo, ActivityIndicator, StyleSheet, View } from 'react-native';
import { Banner } from '@/components/ui/Banner';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import { haptics } from '@/lib/device/haptics';
import { backupText } from '@/strings/backup';
import { common } from '@/strings/common';
import { useTheme } from '@/theme/appearance';
import { gap } from '@/theme/metrics';
import { exportBackup, restoreBackup, type Failure } from './backupActions';

const ACTIONS = [
  { title: backupText.export, icon: 'share-outline', run: exportBackup },
  { title: backupText.restore, icon: 'download-outline', run: restoreBackup },
] as const;

export function BackupCard() {
  const colors = useTheme();
  const [running, setRunning] = useState<string>();
  const [failure, setFailure] = useState<Failure>();

  async function start({ title, run }: (typeof ACTIONS)[number]) {
    setRunning(title);
    setFailure(undefined);
    const outcome = await run();
    setRunning(undefined);
    setFailure(outcome);
    if (!outcome) return;
    haptics.refusal();
    AccessibilityInfo.announceForAccessibility(outcome);
  }

  return (
    <Card title={backupText.title} note={backupText.note}>
      {failure ? (
        <View style={styles.failure}>
          <Banner failure text={failure} />
        </View>
      ) : null}
      {ACTIONS.map((action) => (
        <Row
          key={action.title}
          icon={action.icon}
          title={action.title}
          disabled={running !== undefined}
          trailing={
            running === action.title ? <ActivityIndicator aria-label={common.loading} color={colors.action} /> : null
          }
          onPress={() => void start(action)}
        />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({ failure: { paddingHorizontal: gap[12], paddingVertical: gap[4] } });

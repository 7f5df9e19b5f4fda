import type { ErrorBoundaryProps } from 'expo-router';
import { layout } from '@/components/ui/layout';
import { Message } from '@/components/ui/Message';
import { RightToLeft } from '@/components/ui/RightToLeft';
import { common } from '@/strings/common';
import { useTheme } from '@/theme/appearance';
import { Themed } from './Themed';

function Apology({ retry }: Pick<ErrorBoundaryProps, 'retry'>) {
  return (
    <RightToLeft style={[layout.fill, { backgroundColor: useTheme().page }]}>
      <Message
        icon="alert-circle-outline"
        {...common.crash}
        action={{ label: common.retry, run: () => void retry() }}
      />
    </RightToLeft>
  );
}

export function CrashScreen({ retry }: ErrorBoundaryProps) {
  return (
    <Themed>
      <Apology retry={retry} />
    </Themed>
  );
}

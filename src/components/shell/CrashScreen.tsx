import { router, type ErrorBoundaryProps } from 'expo-router';
import { Button } from '@/components/ui/Button';
import { layout } from '@/components/ui/layout';
import { Message } from '@/components/ui/Message';
import { RightToLeft } from '@/components/ui/RightToLeft';
import { Screen } from '@/components/ui/Screen';
import { common } from '@/strings/common';
import { useTheme } from '@/theme/appearance';
import { Themed } from './Themed';

type Retry = Pick<ErrorBoundaryProps, 'retry'>;

function Apology({ retry }: Retry) {
  const action = { label: common.retry, run: () => void retry() };
  return <Message icon="alert-circle-outline" {...common.crash} action={action} />;
}

function goHome() {
  if (router.canDismiss()) router.dismissAll();
  router.navigate('/');
}

/** Takes one screen's place. The rest of the app still runs, so a fault that repeats can be left behind. */
export function CrashedScreen({ retry }: Retry) {
  return (
    <Screen title={common.appName} parent="/" footer={<Button label={common.notFound.goHome} onPress={goHome} />}>
      <Apology retry={retry} />
    </Screen>
  );
}

function Page({ retry }: Retry) {
  return (
    <RightToLeft style={[layout.fill, { backgroundColor: useTheme().page }]}>
      <Apology retry={retry} />
    </RightToLeft>
  );
}

/** For a crash in what surrounds the screens. */
export function CrashedApp({ retry }: Retry) {
  return (
    <Themed>
      <Page retry={retry} />
    </Themed>
  );
}

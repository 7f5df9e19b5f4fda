import { router, type Href } from 'expo-router';
import { common } from '@/strings/common';
import { Message } from './Message';
import { Screen } from './Screen';

interface NotFoundProps {
  title?: string;
  hint?: string;
  wayOut?: { label: string; to: Href };
}

const HOME = { label: common.notFound.goHome, to: '/' } as const;

/** The screen for an address that names nothing. */
export function NotFound({ title = common.notFound.title, hint = common.notFound.hint, wayOut = HOME }: NotFoundProps) {
  const action = { label: wayOut.label, run: () => router.dismissTo(wayOut.to) };
  return (
    <Screen title={common.appName} parent={wayOut.to}>
      <Message icon="help-circle-outline" title={title} hint={hint} action={action} />
    </Screen>
  );
}

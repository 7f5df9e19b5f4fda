import { createStore } from 'zustand';

export interface NoticeAction {
  label: string;
  run: () => void;
}

interface Notice {
  text: string;
  failure: boolean;
  action?: NoticeAction;
}

/** The one short message shown over the app, if any. */
export const noticeStore = createStore<Notice | null>(() => null);

export const showNotice = (text: string, action?: NoticeAction) =>
  noticeStore.setState({ text, action, failure: false }, true);

export const showFailure = (text: string, action?: NoticeAction) =>
  noticeStore.setState({ text, action, failure: true }, true);

export const dismissNotice = () => noticeStore.setState(null, true);

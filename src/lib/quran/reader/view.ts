import { changeSettings, settings, type Settings } from '@/lib/settings/settings';

type ReaderView = 'flowing' | 'printed' | 'byAyah';

export function viewOf({ showTafsir, showTranslation, printedPage }: Settings): ReaderView {
  if (showTafsir || showTranslation) return 'byAyah';
  return printedPage ? 'printed' : 'flowing';
}

export function chooseView(view: ReaderView): void {
  if (view === viewOf(settings.get())) return;
  changeSettings({ printedPage: view === 'printed', showTafsir: view === 'byAyah', showTranslation: false });
}

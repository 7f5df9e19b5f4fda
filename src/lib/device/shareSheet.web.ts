export const hasShareSheet = (): boolean => 'share' in navigator;

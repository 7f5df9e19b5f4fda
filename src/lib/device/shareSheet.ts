export const hasShareSheet = (): boolean => true;

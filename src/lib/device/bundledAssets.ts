import { Asset } from 'expo-asset';

const files = require.context('../../../assets/content', false, /\.content$/);
const keyOf = (name: string) => `./${name}.content`;

export const isBundled = (name: string): boolean => files.keys().includes(keyOf(name));

export const bundledAsset = (name: string): Asset => Asset.fromModule(files<number>(keyOf(name)));

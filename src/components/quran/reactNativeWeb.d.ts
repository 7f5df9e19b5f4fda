// The package ships no types, and this export has no counterpart in React Native.
declare module 'react-native-web' {
  export function unstable_createElement(
    tag: string,
    props: { style: import('react-native').TextStyle },
  ): import('react').ReactElement<{ className: string }>;
}

import 'react-native-svg';

// An icon imported from phosphor-react-native/src is type-checked with the app, and it passes
// `className` to Svg. Remove this when either library's types agree with the other's.
declare module 'react-native-svg' {
  interface SvgProps {
    className?: string;
  }
}

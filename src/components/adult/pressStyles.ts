import { StyleSheet } from 'react-native';

/** The feedback of a flat adult control. */
export const pressStyles = StyleSheet.create({
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.4 },
});

import { StyleSheet, View } from 'react-native';

/** Gives a loading row a height, so that the list does not load more rows to fill the screen. */
export function MessagePlaceholder() {
  return <View style={styles.placeholder} />;
}

const styles = StyleSheet.create({ placeholder: { height: 64 } });

import { Image, StyleSheet } from 'react-native';

export function Logo() {
  return <Image source={require('@/assets/images/logo.png')} aria-hidden style={styles.logo} />;
}

const styles = StyleSheet.create({ logo: { width: 72, height: 72, alignSelf: 'center' } });

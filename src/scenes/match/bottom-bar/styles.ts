import {StyleSheet} from 'react-native';

export const styles = StyleSheet.create({bar: {flexDirection: 'row'}});

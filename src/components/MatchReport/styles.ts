import {StyleSheet} from 'react-native';

export const styles = StyleSheet.create({scores: {flexDirection: 'row'}});

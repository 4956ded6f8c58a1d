import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import type { RootStackParams } from '../constants/routes';

export function useAppNavigation() {
  return useNavigation<NativeStackNavigationProp<RootStackParams>>();
}

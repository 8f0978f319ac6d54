import {useNavigation, type NavigationProp} from '@react-navigation/native';
import type {RootStackParamList} from '../types/navigation';

export const useAppNavigation = useNavigation<
  NavigationProp<RootStackParamList>
>;

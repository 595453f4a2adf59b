import { useNavigation } from '@react-navigation/native';
import type { RootNavigation } from '../types/navigation';

export const useRootNavigation = (): RootNavigation =>
  useNavigation<RootNavigation>();

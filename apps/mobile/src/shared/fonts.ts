import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { JetBrainsMono_500Medium } from '@expo-google-fonts/jetbrains-mono/500Medium';
import Ionicons from '@expo/vector-icons/Ionicons';

export const FONT_ASSETS = {
  Inter_400Regular,
  Inter_600SemiBold,
  JetBrainsMono_500Medium,
  ...Ionicons.font,
};

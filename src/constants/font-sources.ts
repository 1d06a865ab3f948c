import { Fredoka_600SemiBold } from '@expo-google-fonts/fredoka/600SemiBold';
import { Nunito_600SemiBold } from '@expo-google-fonts/nunito/600SemiBold';
import { Nunito_800ExtraBold } from '@expo-google-fonts/nunito/800ExtraBold';
import Ionicons from '@expo/vector-icons/Ionicons';

// The icon font is listed too: on the web, adding a font later reloads the others and renders every icon twice.
export const FONT_SOURCES = { Fredoka_600SemiBold, Nunito_600SemiBold, Nunito_800ExtraBold, ...Ionicons.font };

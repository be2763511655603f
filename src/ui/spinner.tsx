import { ActivityIndicator } from 'react-native';
import { useTheme } from './theme';

/** For the end of a row whose words already say what is under way. */
export function Spinner() {
  return <ActivityIndicator aria-hidden color={useTheme().colors.accent} />;
}

import Toast from 'react-native-toast-message';

const SHORTEST = 3000;
/** Time enough for a slow reader. */
const PER_CHARACTER = 150;

export function showToast(type: 'success' | 'error', headline: string, lines: string[] = []): void {
  const detail = lines.join('\n');
  const visibilityTime = SHORTEST + (headline + detail).length * PER_CHARACTER;
  Toast.show({ type, text1: headline, text2: detail, visibilityTime });
}

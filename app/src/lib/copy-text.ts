import { setStringAsync } from 'expo-clipboard';
import { showToast } from '@/stores/toast';
import { i18n } from './i18n';

export async function copyText(text: string): Promise<void> {
  showToast(i18n.t((await setStringAsync(text)) ? 'common.copied' : 'common.errors.notCopied'));
}

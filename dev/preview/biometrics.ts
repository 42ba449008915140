/** A dialog stands in for the sensor: its buttons are the outcomes that a phone can report. */
import type { BiometricRefusal, Biometrics } from '@/services/account-services';
import { createCipher, generateKey } from '@/services/native/cipher';

const KEY_NAME = 'secure:biometricKey';

type Answer = 'matched' | BiometricRefusal;

const ANSWER_LABELS: [Answer, string][] = [
  ['matched', 'Recognize me'],
  ['failed', 'Don’t recognize me'],
  ['invalidated', 'Biometrics changed'],
  ['cancelled', 'Cancel'],
];

function showPrompt(message: string): Promise<Answer> {
  const dialog = document.createElement('dialog');
  dialog.ariaLabel = 'Biometric prompt';
  dialog.style.cssText = 'display:grid;gap:8px;border:0;border-radius:16px;font:15px system-ui';
  dialog.append(`${message} (simulated)`);
  return new Promise((resolve) => {
    const closeDialog = (answer: Answer): void => {
      dialog.remove();
      resolve(answer);
    };
    for (const [answer, label] of ANSWER_LABELS) {
      const button = dialog.appendChild(document.createElement('button'));
      button.textContent = label;
      button.style.cssText = 'min-height:44px;font:inherit';
      button.onclick = () => closeDialog(answer);
    }
    dialog.oncancel = () => closeDialog('cancelled');
    document.body.appendChild(dialog).showModal();
  });
}

const releaseKey: Biometrics['releaseKey'] = async (message) => {
  const key = localStorage.getItem(KEY_NAME);
  if (!key) return 'invalidated';
  const answer = await showPrompt(message);
  return answer === 'matched' ? createCipher(key) : answer;
};

export const biometrics: Biometrics = {
  getAvailability: async () => 'available',
  createKey: async (message) => {
    localStorage.setItem(KEY_NAME, await generateKey());
    return releaseKey(message);
  },
  releaseKey,
  deleteKey: async () => localStorage.removeItem(KEY_NAME),
};

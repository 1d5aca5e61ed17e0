import type { DeviceLock } from '@stickleaf/types';

// Kept for the tab's life, so a new tab is a phone with a passcode again.
const NO_PASSCODE_KEY = 'phoneHasNoPasscode';

const CHECK_FORM = `
  <form method="dialog" style="display: grid; gap: 8px; max-width: 240px; font: 15px system-ui">
    <strong></strong>
    <span>This stands in for the phone’s face, fingerprint or passcode check.</span>
    <button value="pass" style="min-height: 44px">Pass the check</button>
    <button value="fail" style="min-height: 44px">Fail the check</button>
    <button value="remove" style="min-height: 44px">Remove this tab’s passcode</button>
  </form>`;

function authenticate(reason: string): Promise<boolean> {
  const dialog = document.createElement('dialog');
  dialog.ariaLabel = 'The phone’s check';
  dialog.style.cssText = 'border: 0; border-radius: 14px';
  dialog.innerHTML = CHECK_FORM;
  dialog.querySelector('strong')?.append(reason);
  document.body.append(dialog);
  dialog.showModal();
  return new Promise((resolve) => {
    dialog.addEventListener('close', () => {
      if (dialog.returnValue === 'remove') sessionStorage.setItem(NO_PASSCODE_KEY, 'true');
      dialog.remove();
      resolve(dialog.returnValue === 'pass');
    });
  });
}

export const browserLock: DeviceLock = {
  isSetUp: async () => sessionStorage.getItem(NO_PASSCODE_KEY) === null,
  authenticate,
  // A browser has no app switcher.
  hideFromAppSwitcher: async () => {},
};

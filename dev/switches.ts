export const SWITCH_LABELS = {
  silentRinger: 'Silent ringer',
  rejectWrites: 'Reject writes',
  rejectReads: 'Reject reads',
  stallReads: 'Never finish reads',
  largeText: 'Large text (200 %)',
  plainText: 'No text scaling or fitting',
};

export type SwitchName = keyof typeof SWITCH_LABELS;

/** `sessionStorage` is shared with the app's frame and keeps the switches out of the app's data. */
export function isSwitchOn(name: SwitchName): boolean {
  return sessionStorage.getItem(name) === 'on';
}

export function setSwitch(name: SwitchName, isOn: boolean): void {
  sessionStorage.setItem(name, isOn ? 'on' : 'off');
}

export const DEFAULT_SETTINGS = {
  defaultWindowDays: 270,
  riskThresholdDays: 14,
  currency: 'USD',
  companyName: '',
  packetHeader: '',
  defaultReceiver: '',
  defaultLocation: '',
  disclaimer: 'Prepared from manually entered records. All values are estimates.',
};

/** Returns the name of the first empty setting that identifies a packet's sender, if there is one. */
export function findMissingSenderSetting(settings) {
  return ['companyName', 'packetHeader'].find((name) => settings[name] === '');
}

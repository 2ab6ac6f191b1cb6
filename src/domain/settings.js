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

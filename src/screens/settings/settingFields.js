const DAY_COUNT_FIELD = {
  unit: 'day',
  inputProps: { keyboardType: 'number-pad', selectTextOnFocus: true },
};
const NAME_FIELD = { inputProps: { autoCapitalize: 'words', autoCorrect: false } };
const MULTILINE_FIELD = { inputProps: { multiline: true } };

/** The settings that share the Packet Settings form. */
export const PACKET_SETTING_NAMES = ['companyName', 'packetHeader', 'disclaimer'];

/** How each setting is presented, by its name in the settings record. */
export const SETTING_FIELDS = {
  defaultWindowDays: {
    ...DAY_COUNT_FIELD,
    label: 'Default claim window',
    hint: 'Days from delivery to the due date of a new claim. Saved claims keep their dates.',
  },
  riskThresholdDays: {
    ...DAY_COUNT_FIELD,
    label: 'At-risk threshold',
    hint: 'A claim is marked at risk when it has this many days left, or fewer.',
  },
  currency: {
    label: 'Currency',
    hint: 'A three-letter code. It labels every amount and converts nothing.',
    inputProps: { autoCapitalize: 'characters', autoCorrect: false, selectTextOnFocus: true },
  },
  companyName: { ...NAME_FIELD, label: 'Company name', hint: 'The first line of every packet.' },
  packetHeader: {
    ...MULTILINE_FIELD,
    label: 'Packet header',
    hint: 'Printed under your company name: your address, phone and your own statement of claim.',
  },
  defaultReceiver: {
    ...NAME_FIELD,
    label: 'Default receiver',
    hint: 'Filled in on each new claim.',
  },
  defaultLocation: {
    ...NAME_FIELD,
    label: 'Default location',
    hint: 'Filled in on each new claim.',
  },
  disclaimer: { ...MULTILINE_FIELD, label: 'Disclaimer', hint: 'The last lines of every packet.' },
};

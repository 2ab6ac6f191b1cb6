// The Summary's wording, for its screen and for the text that Copy gives. Each `numberFormat` is
// `{ formatMoney, formatQuantity, formatCount }`, and each `period` a result of getPeriod.
import { formatDate } from '../utils/calendarDate.js';
import { joinText } from '../utils/text.js';
import { calculateReceivedPercent, hasRecordedPayment } from './summary.js';

const UNDATED_LABEL = 'No filing date';
const AGE_LABELS = ['Up to 30', '31 to 60', '61 to 120', 'Over 120', UNDATED_LABEL];

/** Adds `index`, `label` and `fullLabel` to each group, and omits an empty group with no date. */
export function labelAgeGroups(ageGroups) {
  return ageGroups
    .map((group, index) => {
      const label = AGE_LABELS[index];
      return {
        ...group,
        index,
        label,
        fullLabel: label === UNDATED_LABEL ? label : `${label} days`,
      };
    })
    .filter(({ label, claimCount }) => label !== UNDATED_LABEL || claimCount > 0);
}

/** Returns "With the carrier: 2 claims, $3,040.00 estimated". */
export function describeTotal(label, { claimCount, valueMinor }, { formatCount, formatMoney }) {
  return `${label}: ${formatCount(claimCount, 'claim')}, ${formatMoney(valueMinor)} estimated`;
}

/** Returns the amount received from a carrier, and the number of its paid claims with no amount. */
export function describeCarrierPayments(row, { formatCount, formatMoney }) {
  if (row.paidCount === 0) return 'No paid claim';
  return joinText(
    [
      hasRecordedPayment(row) && `${formatMoney(row.receivedMinor)} received`,
      row.unrecordedCount > 0 && `${formatCount(row.unrecordedCount, 'paid claim')} with no amount`,
    ],
    ', ',
  );
}

export function describeCarrier(row, numberFormat) {
  return `${describeTotal(row.carrier, row, numberFormat)}. ${describeCarrierPayments(row, numberFormat)}`;
}

/** Returns the headings and the empty states of the parts that follow the period. */
export function describePeriod({ name }) {
  const suffix = name ? `in ${name}` : 'so far';
  return {
    receivedTitle: name ? `Received on claims closed in ${name}` : 'Received on all closed claims',
    noClosedText: `No claim was paid, denied or withdrawn ${suffix}.`,
    carriersTitle: name ? `Delivered in ${name}, by carrier` : 'All deliveries, by carrier',
    noCarriersText: `No claims for deliveries ${suffix}. Withdrawn claims are left out.`,
  };
}

/** Returns the texts for the `closed` figures, each null where it does not apply; null for no claims. */
export function describeClosed(closed, { formatCount, formatMoney, formatQuantity }) {
  const { paidCount, deniedCount, withdrawnCount, unrecordedCount } = closed;
  if (paidCount + deniedCount + withdrawnCount === 0) return null;

  const percent = calculateReceivedPercent(closed);
  const isAmountUnknown = paidCount > 0 && !hasRecordedPayment(closed);
  const hasBase = !isAmountUnknown && closed.valueMinor > 0;
  return {
    amountText: isAmountUnknown ? 'Not recorded' : formatMoney(closed.receivedMinor),
    percentText: percent === null ? null : `${formatQuantity(percent)}%`,
    baseText: hasBase ? `of ${formatMoney(closed.valueMinor)} estimated` : null,
    countsText: `${formatQuantity(paidCount)} paid, ${formatQuantity(deniedCount)} denied, ${formatQuantity(withdrawnCount)} withdrawn`,
    unrecordedText:
      unrecordedCount > 0
        ? `Leaves out ${formatCount(unrecordedCount, 'paid claim')} with no amount`
        : null,
  };
}

function listOutstandingLines({ waiting, ageGroups, preparing }, numberFormat) {
  const listedGroups = waiting.claimCount > 0 ? labelAgeGroups(ageGroups) : [];
  return [
    describeTotal('Not filed yet', preparing, numberFormat),
    describeTotal('With the carrier', waiting, numberFormat),
    listedGroups.length > 0 && 'By days since filing:',
    ...listedGroups.map((group) => `- ${describeTotal(group.fullLabel, group, numberFormat)}`),
  ];
}

function listClosedLines(closed, { receivedTitle, noClosedText }, numberFormat) {
  const texts = describeClosed(closed, numberFormat);
  if (!texts) return [receivedTitle, noClosedText];

  const { amountText, baseText, percentText, countsText, unrecordedText } = texts;
  const amountLine = joinText([amountText, baseText, percentText && `(${percentText})`], ' ');
  return [receivedTitle, amountLine, countsText, unrecordedText];
}

function listCarrierLines(carriers, { carriersTitle, noCarriersText }, numberFormat) {
  if (carriers.length === 0) return [carriersTitle, noCarriersText];
  return [carriersTitle, ...carriers.map((row) => `- ${describeCarrier(row, numberFormat)}`)];
}

export function buildSummaryText(summary, { period, settings, today, numberFormat }) {
  const periodTexts = describePeriod(period);
  const paragraphs = [
    [
      settings.companyName,
      `Freight claim summary as of ${formatDate(today)} (${settings.currency})`,
    ],
    listOutstandingLines(summary, numberFormat),
    listClosedLines(summary.closed, periodTexts, numberFormat),
    listCarrierLines(summary.carriers, periodTexts, numberFormat),
  ];
  return paragraphs.map((lines) => joinText(lines, '\n')).join('\n\n');
}

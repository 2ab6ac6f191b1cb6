import { screen, within } from '@testing-library/react-native';
import { launchApp, launchClaimDetail } from '../support/launchApp.js';
import {
  expectNoText,
  expectText,
  fillFields,
  fireAndSettle,
  getControl,
  tapControls,
} from '../support/user.js';

const SENDER_SETTINGS = { companyName: 'Sample Supply Co.', packetHeader: '12 Example Road' };

async function launchPacket(claimFields, options) {
  const app = await launchClaimDetail(claimFields, options);
  await tapControls('Preview Packet');
  return app;
}

function getElementText(element) {
  return typeof element === 'string' ? element : element.children.map(getElementText).join('');
}

function getPreviewText() {
  return screen
    .getAllByTestId('packet-paragraph')
    .map((paragraph) => within(paragraph).getAllByTestId('packet-row').map(getElementText))
    .map((rowTexts) => rowTexts.join('\n'))
    .join('\n\n');
}

describe('the preview', () => {
  const claimFields = {
    status: 'filed',
    referenceNumber: 'PO 55102',
    weight: '310 lb',
    notes: 'Torn.\n\n\nWet.',
    lines: [
      { qtyShipped: 8, qtyReceived: 7, count: 2, includesShortage: true },
      { resolved: true },
    ],
    adjustments: [{ label: 'Salvage', amountMinor: -500 }],
  };

  test.each(['Packet', 'Follow-up'])('of the %s is the text that Copy gives', async (title) => {
    const app = await launchPacket(claimFields, { settings: SENDER_SETTINGS });
    await tapControls(title, 'Copy');
    expect(app.copyText.mock.lastCall).toEqual([getPreviewText()]);
  });

  test('keeps the decimal point on a phone that uses a comma', async () => {
    await launchPacket({}, { decimalSeparator: ',' });
    expectText('Estimated total: $10.00 (USD)');
  });

  test('of 200 lines renders only the first ones, and Copy gives all', async () => {
    const app = await launchPacket({ lines: Array(200).fill({}) });
    await tapControls('Copy');
    expect(getPreviewText()).not.toContain('100. Carton');
    expect(app.copyText.mock.lastCall[0]).toContain('200. Carton');
  });

  test.each([
    ['a long press', ['longPress']],
    ['a screen reader', ['accessibilityAction', { nativeEvent: { actionName: 'copy' } }]],
  ])('%s on one paragraph copies its whole section', async (_name, event) => {
    const app = await launchPacket({ lines: [{ description: 'Tile' }, { description: 'Trim' }] });
    await fireAndSettle(getControl(/^2\. Trim/), ...event);
    expect(app.copyText.mock.lastCall[0]).toMatch(/^LINE ITEMS\n1\. Tile.*2\. Trim.*\$10\.00$/s);
  });
});

describe('notices', () => {
  test('a claim that is not ready lists its blockers and still copies', async () => {
    const app = await launchPacket({ missing: ['Commercial invoice', 'Photos taken'] });
    expectText('Missing: Commercial invoice, Photos taken');
    await tapControls('Copy');
    expect(app.copyText).toHaveBeenCalledTimes(1);
  });

  test('a ready claim has no warning', async () => {
    await launchPacket();
    expectNoText(/Not ready yet/);
  });

  test.each(Object.keys(SENDER_SETTINGS))('the packet asks while %s is empty', async (name) => {
    await launchPacket({}, { settings: { ...SENDER_SETTINGS, [name]: '' } });
    expectText('Add Company Details');
  });

  test('the company details can be added from the packet', async () => {
    await launchPacket();
    await tapControls('Add Company Details');
    await fillFields({ 'Company name': 'Sample Supply Co.', 'Packet header': '12 Example Road' });
    await tapControls('Save');
    expect(getPreviewText()).toMatch(/^Sample Supply Co\.\n12 Example Road\n/);
    expectNoText('Add Company Details');
  });
});

describe('Copy and Share Text', () => {
  test('Share Text shares the packet and logs it', async () => {
    const app = await launchPacket();
    await tapControls('Share Text');
    expect(app.shareText.mock.lastCall[0].text).toBe(getPreviewText());
    expect(await app.readActivity()).toEqual(['Packet shared']);
  });

  test('a dismissed share logs nothing', async () => {
    const app = await launchPacket();
    app.shareText.mockResolvedValue(false);
    await tapControls('Share Text');
    expect(await app.readActivity()).toEqual([]);
  });

  test('a share that never settles does not block the next one', async () => {
    const app = await launchPacket();
    app.shareText.mockReturnValueOnce(new Promise(() => {}));
    await tapControls('Share Text', 'Share Text');
    expect(await app.readActivity()).toEqual(['Packet shared']);
  });

  describe.each([
    ['Copy', 'copyText', /Couldn’t copy/],
    ['Share Text', 'shareText', /Couldn’t share/],
  ])('a failed %s', (label, functionName, message) => {
    const error = new Error('TransactionTooLargeException');
    let app;

    beforeEach(async () => {
      app = await launchPacket();
      app[functionName].mockRejectedValue(error);
      await tapControls(label);
    });

    test('is reported to the user and to logError', () => {
      expectText(message);
      expect(app.logError).toHaveBeenCalledWith(error);
    });

    test('is not treated as delivered', async () => {
      expect(await app.readActivity()).toEqual([]);
      expectNoText('Mark as Filed');
    });
  });
});

describe('Mark as Filed', () => {
  test('is not offered before the packet is copied', async () => {
    await launchPacket();
    expectNoText('Mark as Filed');
  });

  test.each(['Copy', 'Share Text'])('is offered after %s', async (label) => {
    await launchPacket();
    await tapControls(label);
    expectText('Mark as Filed');
  });

  test.each(['filed', 'paid', 'withdrawn'])('is not offered on a %s claim', async (status) => {
    await launchPacket({ status });
    await tapControls('Copy');
    expectNoText('Mark as Filed');
  });

  test('files a claim from the Board in five taps', async () => {
    const app = await launchApp({ claims: [{}] });
    await tapControls('Nearest deadline', 'Preview Packet', 'Copy', 'Mark as Filed', 'Save');
    expect(await app.readClaim()).toMatchObject({ status: 'filed', nextActionDate: '2027-02-09' });
  });
});

describe('the follow-up text', () => {
  test('is not offered before filing', async () => {
    await launchPacket();
    expectNoText('Follow-up');
  });

  test('is logged when it is copied', async () => {
    const app = await launchPacket({ status: 'denied' });
    await tapControls('Follow-up', 'Copy');
    expect(await app.repository.readActivity((await app.readClaim()).id)).toMatchObject([
      { kind: 'packetCopied', detail: 'Follow-up copied' },
    ]);
  });
});

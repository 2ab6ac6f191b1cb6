import { launchClaimDetail } from '../support/launchApp.js';
import {
  doubleTapControl,
  expectNoText,
  expectText,
  fillFields,
  getControl,
  tapControls,
} from '../support/user.js';

async function launchPacket(claimFields) {
  const app = await launchClaimDetail(claimFields);
  await tapControls('Preview Packet');
  return app;
}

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

test('the company name can be added from the packet', async () => {
  await launchPacket();
  await tapControls('Add Company Name');
  await fillFields({ 'Company name': 'Sample Supply Co.' });
  await tapControls('Save');
  expectText(/^Sample Supply Co\.\sFreight claim packet/);
});

test('Share Text shares the packet and logs it', async () => {
  const app = await launchPacket();
  await tapControls('Share Text');
  expect(app.shareText.mock.lastCall[0].text).toContain('PRO number: 0482-771936');
  expect(await app.readActivity()).toEqual(['Packet shared']);
});

test('a dismissed share logs nothing', async () => {
  const app = await launchPacket();
  app.shareText.mockResolvedValue(false);
  await tapControls('Share Text');
  expect(await app.readActivity()).toEqual([]);
});

test('a second share is blocked while one is pending', async () => {
  const app = await launchPacket();
  app.shareText.mockReturnValue(new Promise(() => {}));
  await doubleTapControl('Share Text');
  expect(getControl('Share Text')).toBeDisabled();
  expect(app.shareText).toHaveBeenCalledTimes(1);
});

test.each([
  ['Copy', 'copyText', /Couldn’t copy/],
  ['Share Text', 'shareText', /Couldn’t share/],
])('a failed %s is reported and logs nothing', async (label, functionName, message) => {
  const app = await launchPacket();
  app[functionName].mockRejectedValue(new Error('TransactionTooLargeException'));
  await tapControls(label);
  expectText(message);
  expect(await app.readActivity()).toEqual([]);
});

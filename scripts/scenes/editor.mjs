async function openClaim(user, proNumber) {
  await user.openTab('Claims');
  await user.fillFields({ Search: proNumber });
  await user.tapFirst(new RegExp(`PRO ${proNumber}`));
}

async function captureOptionalFields(user, captureScreen) {
  await user.tapControl('New Claim');
  await captureScreen('collapsed', true);
  await user.tapControl('Show');
  await user.pickDate('Ship date', '2199-01-01');
  await user.pickDate('Discovered on', '1999-01-01');
  await captureScreen('errors', true);
}

async function captureSavedClaim(user, captureScreen) {
  await openClaim(user, '731188104');
  await user.tapControl('Edit');
  await captureScreen('optional-fields', true);
  await user.tapControl('Cancel');
  await user.tapControl('Preview Packet');
  await captureScreen('packet', true);
}

async function captureCarrierChange(user, captureScreen) {
  await user.tapFirst(/Nearest deadline/);
  await user.tapControl('Edit');
  await user.fillFields({ Carrier: 'Nor' });
  await captureScreen('contact-cleared');
}

async function captureCopiedPacket(user, captureScreen) {
  await user.tapFirst(/Nearest deadline/);
  await user.tapControl('Preview Packet');
  await captureScreen('preview', true);
  await user.tapControl('Copy');
  await captureScreen('copied');
}

async function captureFollowUp(user, captureScreen) {
  await openClaim(user, '00918273');
  await user.tapControl('Preview Packet');
  await user.tapControl('Follow-up', 'radio');
  await captureScreen('text');
}

async function captureNotes(user, captureScreen) {
  await user.tapFirst(/Nearest deadline/);
  await user.tapControl(/^Notes: /);
  await captureScreen('form');
}

async function captureSettings(user, captureScreen) {
  await user.openTab('Settings');
  await captureScreen('list', true);
  await user.tapControl(/^Default claim window,/);
  await captureScreen('claim-window');
  await user.tapControl('Cancel');
  await user.tapControl(/^Disclaimer,/);
  await user.fillFields({ Disclaimer: 'All values are estimates.' });
  await captureScreen('packet', true);
}

export const scenes = {
  'editor-new': { query: 'sample', runScene: captureOptionalFields },
  'editor-saved': { query: 'sample', runScene: captureSavedClaim },
  'editor-carrier': { query: 'sample', runScene: captureCarrierChange },
  'editor-notes': { query: 'sample', runScene: captureNotes },
  'editor-packet': { query: 'sample', runScene: captureCopiedPacket },
  'editor-packet-extreme': { query: 'sample=extreme', runScene: captureCopiedPacket },
  'editor-follow-up': { query: 'sample', runScene: captureFollowUp },
  'editor-settings': { query: 'sample', runScene: captureSettings },
};

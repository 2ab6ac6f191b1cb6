async function captureFirstUse(user, captureScreen) {
  await user.waitForText('Get Started');
  await captureScreen('first-launch');
  await user.tapControl('Get Started');
  await captureScreen('board-empty');
  await user.openTab('Claims');
  await captureScreen('claims-empty');
  await user.tapControl('Export');
  await captureScreen('export-empty');
  await user.tapControl('Back');
  await user.tapControl('New Claim');
  await captureScreen('editor-empty');
  await user.tapControl('Save Claim');
  await captureScreen('editor-errors');
  await user.fillFields({ Carrier: 'Northline Freight', 'PRO number': '0482-771936' });
  await user.tapControl('Cancel');
  await captureScreen('dialog-discard');
  await user.page.reload();
  await user.tapControl('New Claim');
  await captureScreen('editor-unsaved-claim');
  await user.tapControl('Continue This Claim');
  await user.tapControl('Save Claim');
  await captureScreen('detail-empty', true);
  await user.tapControl('Preview Packet');
  await captureScreen('packet-empty');
  await user.tapControl('Back');
  await user.tapControl('Add line');
  await captureScreen('line-empty');
  await user.fillFields({ Shipped: '10', Received: '5', Rejected: '6', 'Unit value': '0.125' });
  await user.tapControl('Save Line');
  await captureScreen('line-errors', true);
  await user.fillFields({ Description: 'Floor tile', Received: '10', 'Unit value': '12' });
  await user.tapControl('Save Line');
  await user.tapControl(/^Status/);
  await user.tapControl('Withdrawn', 'radio');
  await user.tapControl('Archive');
  await captureScreen('detail-archived', true);
  await user.tapControl('Back');
  await captureScreen('board-no-deadline');
  await user.openTab('Claims');
  await captureScreen('claims-all-archived');
}

/** Visits every screen and sheet of the Board's top claim. */
async function captureTopClaim(user, captureScreen) {
  await user.waitForText('Nearest deadline');
  await captureScreen('board', true);
  await user.tapFirst(/Nearest deadline/);
  await captureScreen('detail', true);
  await user.tapControl(/^Status/);
  await captureScreen('sheet-status');
  await user.tapControl('Close');
  await user.tapControl(/^Estimated value/);
  await captureScreen('sheet-estimate');
  await user.tapControl('Close');
  await user.tapFirst(/ Damaged · /);
  await captureScreen('line', true);
  await user.tapControl('Cancel');
  await user.tapControl('Edit');
  await captureScreen('editor', true);
  await user.tapControl('Cancel');
  await user.tapControl(/^Notes: /);
  await captureScreen('notes');
  await user.tapControl('Cancel');
  await user.tapControl('Show all');
  await captureScreen('activity');
  await user.tapControl('Back');
  await user.tapControl(/^All \d+ items/);
  await captureScreen('evidence');
  await user.tapControl(/^Options for (Bill of lading|Document 1 )/);
  await captureScreen('sheet-evidence');
  await user.tapControl('Close');
  await user.tapControl('Back');
  await user.tapControl('Preview Packet');
  await captureScreen('packet');
  await user.tapControl('Back');
  await user.tapControl('Back');
  await user.openTab('Claims');
  await captureScreen('claims');
  await user.openTab('Settings');
  await captureScreen('settings');
  await user.tapControl(/^Default claim window,/);
  await captureScreen('setting-editor');
  await user.tapControl('Cancel');
  await user.tapControl('Export CSV');
  await captureScreen('export');
}

async function captureInteractions(user, captureScreen) {
  await user.tapControl('New Claim');
  await user.fillFields({ Carrier: 'Nor' });
  await captureScreen('editor-suggestions');
  await user.tapControl('Northline Freight');
  await user.fillFields({ 'PRO number': '0482771936' });
  await user.tapControl(/^Delivery date,/);
  await captureScreen('sheet-date-stand-in');
  await user.tapControl('Close');
  await user.pickDate('Due date', '2030-01-01');
  await user.pickDate('Delivery date', '2030-02-01');
  await captureScreen('editor-warnings', true);
  await user.tapControl('Cancel');
  await user.tapControl('Discard');
  await user.tapFirst(/Nearest deadline/);
  await user.swipeLeft(/^Sanded grout/);
  await captureScreen('detail-swiped');
  await user.tapControl('Delete Sanded grout, 25 lb');
  await captureScreen('toast-undo');
  await user.tapControl('Undo');
  await user.tapControl('Delete');
  await captureScreen('dialog-delete-claim');
  await user.tapControl('Cancel');
  await user.tapControl('All 7 items');
  await user.tapControl('Commercial invoice', 'checkbox');
  await user.tapControl('Photos taken', 'checkbox');
  await captureScreen('evidence-complete');
  await user.tapControl('Add Evidence Item');
  await captureScreen('sheet-add-evidence');
  await user.tapControl('Paid freight bill');
  await user.tapControl('Close');
  await captureScreen('sheet-discard');
  await user.tapControl('Discard');
  await user.tapControl('Back');
  await user.tapControl('Back');
  await user.openTab('Claims');
  await user.fillFields({ Search: 'zzz' });
  await captureScreen('claims-no-results');
  await user.openTab('Settings');
  await user.tapControl(/^Currency,/);
  await user.fillFields({ Currency: 'euro' });
  await user.tapControl('Save');
  await captureScreen('setting-error');
  await user.fillFields({ Currency: 'eur' });
  await user.tapControl('Save');
  await captureScreen('dialog-currency');
  await user.tapControl('Change Currency');
  await user.tapControl('Delete all data');
  await captureScreen('delete-all-data');
}

async function captureFailedWrites(user, captureScreen) {
  await user.tapFirst(/Nearest deadline/);
  await user.tapControl(/^Status/);
  await user.tapControl('Withdrawn', 'radio');
  await captureScreen('sheet');
  await user.tapControl('Close');
  await user.tapControl('Edit');
  await user.fillFields({ Vendor: 'Alder Tile' });
  await user.tapControl('Save Claim');
  await captureScreen('editor');
}

async function captureHistoryState(user, captureScreen) {
  await user.openTab('Claims');
  await captureScreen('claims');
  await user.tapControl('Export');
  await captureScreen('export');
}

async function captureExportAttempt(user, captureScreen) {
  await user.openTab('Claims');
  await user.tapControl('Export');
  await user.tapControl('Export CSV');
  await captureScreen('export');
}

async function captureActivityError(user, captureScreen) {
  await user.tapFirst(/Nearest deadline/);
  await user.findControl('Try Again').scrollIntoViewIfNeeded();
  await captureScreen('detail');
}

async function captureRenderError(user, captureScreen) {
  await user.tapControl('New Claim');
  await user.tapControl(/^Delivery date,/);
  await captureScreen('screen');
}

async function captureStartupError(user, captureScreen) {
  await user.waitForText('Try Again');
  await captureScreen('startup');
}

export const scenes = {
  new: { query: '', runScene: captureFirstUse },
  typical: { query: 'sample', runScene: captureTopClaim },
  extreme: { query: 'sample=extreme', runScene: captureTopClaim },
  action: { query: 'sample', runScene: captureInteractions },
  'write-error': { query: 'sample&fail=writeClaim', runScene: captureFailedWrites },
  'history-loading': { query: 'sample&stall=readHistoryClaims', runScene: captureHistoryState },
  'history-error': { query: 'sample&fail=readHistoryClaims', runScene: captureHistoryState },
  'file-error': { query: 'sample&fail=createFile', runScene: captureExportAttempt },
  busy: { query: 'sample&stall=shareFile', runScene: captureExportAttempt },
  'activity-error': { query: 'sample&fail=readActivity', runScene: captureActivityError },
  'render-error': { query: 'sample&fail=DateDialog', runScene: captureRenderError },
  'open-error': { query: 'fail=readActiveClaims', runScene: captureStartupError },
  newer: { query: 'fail=readActiveClaims&code=newerVersion', runScene: captureStartupError },
};

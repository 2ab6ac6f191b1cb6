async function captureSearch(user, captureScreen) {
  await user.openTab('Claims');
  await captureScreen('unfiltered');
  await user.fillFields({ Search: 'heater' });
  await captureScreen('line-match');
  await user.fillFields({ Search: 'B/L 88104527 shrink' });
  await captureScreen('two-fields');
  await user.fillFields({ Search: 'PRO #' });
  await captureScreen('label-only');
  await user.tapControl('Clear search');
  await user.chooseOption('Status filter', 'Paid');
  await captureScreen('paid');
  await user.tapControl('Export');
  await captureScreen('export-filtered');
  await user.tapControl('Back');
  await user.chooseOption('Status filter', 'Filed');
  await captureScreen('filed');
  await user.chooseOption('Status filter', 'Denied');
  await captureScreen('denied');
  await user.fillFields({ Search: 'heater' });
  await captureScreen('no-match');
}

async function captureLimits(user, captureScreen) {
  await user.openTab('Claims');
  await captureScreen('list');
  await user.chooseOption('Sort', 'Value');
  await captureScreen('by-value');
}

async function captureEmptyFilter(user, captureScreen) {
  await user.tapControl('Get Started');
  await user.tapControl('New Claim');
  await user.fillFields({ Carrier: 'Northline Freight', 'PRO number': '0482-771936' });
  await user.tapControl('Save Claim');
  await user.tapControl('Back');
  await user.openTab('Claims');
  await user.chooseOption('Status filter', 'Paid');
  await captureScreen('filter');
}

export const scenes = {
  'claims-search': { query: 'sample', runScene: captureSearch },
  'claims-extreme': { query: 'sample=extreme', runScene: captureLimits },
  'claims-empty': { query: '', runScene: captureEmptyFilter },
};

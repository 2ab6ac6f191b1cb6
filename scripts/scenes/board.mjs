async function captureBoard(user, captureScreen) {
  await user.waitForText('Nearest deadline');
  await captureScreen('top', true);
  await user.tapControl(/^Show all \d+: Next carrier action/);
  await captureScreen('next-actions');
  await user.tapControl('Back');
  await user.tapControl(/^Show all \d+: With the carrier/);
  await captureScreen('waiting');
}

async function captureSummary(user, captureScreen) {
  await user.tapControl('Summary');
  await user.waitForText('Results');
  await captureScreen('all-time', true);
  await user.chooseOption('Period', 'This month');
  await user.tapControl('Copy');
  await captureScreen('this-month', true);
}

async function captureFirstSummary(user, captureScreen) {
  await user.tapControl('Get Started');
  await user.tapControl('Summary');
  await captureScreen('empty');
  await user.tapControl('New Claim');
  await user.fillFields({ Carrier: 'Northline Freight', 'PRO number': '0482-771936' });
  await user.tapControl('Save Claim');
  await user.waitForText('Preview Packet');
  await user.tapControl('Back');
  await captureScreen('board');
  await user.tapControl('Summary');
  await user.chooseOption('Period', 'Last year');
  await captureScreen('empty-period');
}

async function captureHistoryState(user, captureScreen) {
  await user.tapControl('Summary');
  await captureScreen('screen');
}

export const scenes = {
  'board-typical': { query: 'sample', runScene: captureBoard },
  'board-extreme': { query: 'sample=extreme', runScene: captureBoard },
  'summary-typical': { query: 'sample', runScene: captureSummary },
  'summary-extreme': { query: 'sample=extreme', runScene: captureSummary },
  'summary-new': { query: '', runScene: captureFirstSummary },
  'summary-loading': { query: 'sample&stall=readHistoryClaims', runScene: captureHistoryState },
  'summary-error': { query: 'sample&fail=readHistoryClaims', runScene: captureHistoryState },
};

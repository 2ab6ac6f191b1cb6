async function openTopClaim(user) {
  await user.waitForText('Nearest deadline');
  await user.tapFirst(/Nearest deadline/);
}

async function showLineItems(user) {
  await user
    .findControl('Add a charge or credit')
    .evaluate((element) => element.scrollIntoView({ block: 'end' }));
}

async function captureQuestions(user, captureScreen) {
  await openTopClaim(user);
  await user.tapControl('Add line');
  await captureScreen('blank');
  await user.fillFields({ Description: 'Wall tile', Shipped: '100', Rejected: '2.000' });
  await user.tapControl('Save Line');
  await captureScreen('errors');
  await user.fillFields({ Rejected: '0', 'Unit value': '12' });
  await user.tapControl('Save Line');
  await captureScreen('none-counted');
  await user.tapControl('Keep Editing');
  await user.fillFields({ Received: '90', Rejected: '5' });
  await user.tapControl('Save Line');
  await captureScreen('also-missing');
  await user.tapControl(/^Only Damaged/);
  await showLineItems(user);
  await captureScreen('not-counted');

  await user.tapControl('Add line');
  await user.chooseOption('Condition', 'Short');
  await user.fillFields({
    Description: 'Wall tile',
    Shipped: '100',
    Received: '90',
    Rejected: '5',
    'Unit value': '12',
  });
  await user.tapControl('Save Line');
  await captureScreen('partner');
  await user.tapControl(/^Count Both/);
  await showLineItems(user);
  await captureScreen('combined');
  await user.tapControl(/^Wall tile/);
  await captureScreen('saved', true);
  await user.tapControl('Resolved', 'switch');
  await captureScreen('resolve');
}

async function captureAdjustments(user, captureScreen) {
  await openTopClaim(user);
  await user.tapControl('Add a charge or credit');
  await captureScreen('blank');
  await user.tapControl('Save');
  await captureScreen('errors');
  await user.tapControl('Freight charges', 'radio');
  await user.fillFields({ Amount: '166.48' });
  await captureScreen('charge');
  await user.tapControl('Save');
  await user.tapControl('Add a charge or credit');
  await user.tapControl('Salvage', 'radio');
  await user.fillFields({ Amount: '1500' });
  await captureScreen('excess-credit', true);
  await user.tapControl('Save');
  await user.findText('Credit').evaluate((element) => element.scrollIntoView({ block: 'center' }));
  await captureScreen('rows');
  await user.tapControl(/^Estimated value/);
  await captureScreen('override-sheet');
  await user.fillFields({ 'Your estimate': '900' });
  await user.tapControl('Save');
  await user.tapControl(/^Salvage/);
  await captureScreen('override', true);
}

async function captureLimits(user, captureScreen) {
  await openTopClaim(user);
  await user.tapControl('Add a charge or credit');
  await captureScreen('adjustment-limit');
  await user.tapControl(/ Credit −/);
  await captureScreen('adjustment', true);
  await user.tapControl('Cancel');
  await user.tapFirst(/ Damaged.* · /);
  await user.fillFields({ Shipped: '999999', Received: '999998', Rejected: '1' });
  await captureScreen('line', true);
}

export const scenes = {
  'lines-question': { query: 'sample', runScene: captureQuestions },
  'lines-adjustment': { query: 'sample', runScene: captureAdjustments },
  'lines-limits': { query: 'sample=extreme', runScene: captureLimits },
};

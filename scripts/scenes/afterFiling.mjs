async function openClaim(user, query) {
  await user.openTab('Claims');
  await user.fillFields({ Search: query });
  await user.tapFirst(new RegExp(`PRO ${query}`));
}

async function chooseStatus(user, status) {
  await user.tapControl(/^Status: /);
  await user.tapControl(status, 'radio');
}

async function captureStatusForms(user, captureScreen) {
  await openClaim(user, '731190452');
  await chooseStatus(user, 'Filed');
  await captureScreen('form-filed');
  await user.tapControl('Save');
  await captureScreen('detail-filed');
  await chooseStatus(user, 'Acknowledged');
  await captureScreen('form-acknowledged', true);
  await user.tapControl('Cancel');
  await chooseStatus(user, 'Denied');
  await user.pickDate('Denied on', '2020-01-01');
  await user.tapControl('Save');
  await captureScreen('form-denied-error');
  await user.tapControl('Cancel');
  await user.tapControl('Discard');
  await chooseStatus(user, 'Paid');
  await user.fillFields({
    'Amount received': '620',
    'What happened': 'Check 40418. Settled by weight.',
  });
  await captureScreen('form-paid');
  await user.tapControl('Save');
  await chooseStatus(user, 'Gathering');
  await user.findControl('Delete').scrollIntoViewIfNeeded();
  await captureScreen('detail-reopened');
}

async function captureLog(user, captureScreen) {
  await openClaim(user, '0482-748350');
  await captureScreen('detail-waiting', true);
  await user.tapControl('Log Update');
  await captureScreen('update');
  await user.tapControl('Cancel');
  await user.tapControl(/^Mark done/);
  await user.tapControl('30 days', 'radio');
  await captureScreen('update-done', true);
  await user.tapControl('Save');
  await user.tapControl('Show all');
  await captureScreen('activity');
  await user.tapControl(/Your log/);
  await captureScreen('edit-entry');
  await user.tapControl('Delete Entry');
  await captureScreen('entry-deleted');
}

async function captureClosedClaims(user, captureScreen) {
  await openClaim(user, '731188104');
  await captureScreen('detail-paid', true);
  await user.tapControl('Back');
  await openClaim(user, '664021877');
  await captureScreen('detail-denied');
}

export const scenes = {
  status: { query: 'sample', runScene: captureStatusForms },
  log: { query: 'sample', runScene: captureLog },
  closed: { query: 'sample', runScene: captureClosedClaims },
};

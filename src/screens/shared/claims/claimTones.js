export const TONE_BY_STATUS = {
  draft: 'neutral',
  gathering: 'warning',
  ready: 'success',
  filed: 'info',
  acknowledged: 'info',
  paid: 'success',
  denied: 'danger',
  withdrawn: 'neutral',
};

export const TONE_BY_RISK = {
  overdue: 'danger',
  at_risk: 'warning',
  ok: 'neutral',
  met: 'success',
  none: 'neutral',
};

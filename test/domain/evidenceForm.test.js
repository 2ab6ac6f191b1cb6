import { NEW_EVIDENCE_VALUES, validateEvidenceForm } from '../../src/domain/forms/evidenceForm.js';
import { testLengthLimit } from '../support/formChecks.js';

const validateEvidence = (values) =>
  validateEvidenceForm({ ...NEW_EVIDENCE_VALUES, label: 'A', ...values }, []);

testLengthLimit(validateEvidence, 200, ['label', 'reference']);

// Entry N upgrades format version N to N + 1. A released entry never changes: append another.
export const MIGRATIONS = [
  [
    `CREATE TABLE claims (
      id TEXT PRIMARY KEY NOT NULL,
      type TEXT NOT NULL,
      vendor TEXT NOT NULL,
      carrier TEXT NOT NULL,
      pro_number TEXT NOT NULL,
      bol_number TEXT NOT NULL,
      delivery_date TEXT NOT NULL,
      due_date TEXT NOT NULL,
      receiver TEXT NOT NULL,
      location TEXT NOT NULL,
      carrier_contact TEXT NOT NULL,
      status TEXT NOT NULL,
      next_action TEXT,
      next_action_date TEXT,
      notes TEXT NOT NULL,
      estimated_value_override_minor INTEGER,
      archived INTEGER NOT NULL,
      created_at TEXT NOT NULL,
      updated_at TEXT NOT NULL,
      filed_at TEXT
    ) STRICT`,
    'CREATE INDEX claims_by_status ON claims (archived, status, id)',
    `CREATE TABLE line_items (
      claim_id TEXT NOT NULL REFERENCES claims (id) ON DELETE CASCADE,
      id TEXT NOT NULL,
      description TEXT NOT NULL,
      sku TEXT,
      condition TEXT NOT NULL,
      qty_shipped INTEGER NOT NULL,
      qty_received INTEGER NOT NULL,
      qty_rejected INTEGER NOT NULL,
      unit_value_minor INTEGER NOT NULL,
      resolved INTEGER NOT NULL,
      sort_order INTEGER NOT NULL,
      PRIMARY KEY (claim_id, id)
    ) STRICT, WITHOUT ROWID`,
    `CREATE TABLE evidence_items (
      claim_id TEXT NOT NULL REFERENCES claims (id) ON DELETE CASCADE,
      id TEXT NOT NULL,
      label TEXT NOT NULL,
      required INTEGER NOT NULL,
      state TEXT NOT NULL,
      reference TEXT,
      sort_order INTEGER NOT NULL,
      PRIMARY KEY (claim_id, id)
    ) STRICT, WITHOUT ROWID`,
    `CREATE TABLE activity_entries (
      sequence INTEGER PRIMARY KEY,
      id TEXT NOT NULL,
      claim_id TEXT NOT NULL REFERENCES claims (id) ON DELETE CASCADE,
      at TEXT NOT NULL,
      kind TEXT NOT NULL,
      detail TEXT NOT NULL
    ) STRICT`,
    'CREATE INDEX activity_entries_by_claim ON activity_entries (claim_id)',
    `CREATE TABLE settings (
      id INTEGER PRIMARY KEY CHECK (id = 1),
      default_window_days INTEGER NOT NULL,
      risk_threshold_days INTEGER NOT NULL,
      currency TEXT NOT NULL,
      company_name TEXT NOT NULL,
      packet_header TEXT NOT NULL,
      default_receiver TEXT NOT NULL,
      default_location TEXT NOT NULL,
      disclaimer TEXT NOT NULL
    ) STRICT`,
    `CREATE TABLE claim_draft (
      id INTEGER PRIMARY KEY CHECK (id = 1),
      values_json TEXT NOT NULL
    ) STRICT`,
  ],
  [
    "ALTER TABLE claims ADD COLUMN reference_number TEXT NOT NULL DEFAULT ''",
    "ALTER TABLE claims ADD COLUMN origin TEXT NOT NULL DEFAULT ''",
    'ALTER TABLE claims ADD COLUMN ship_date TEXT',
    'ALTER TABLE claims ADD COLUMN discovered_date TEXT',
    "ALTER TABLE claims ADD COLUMN weight TEXT NOT NULL DEFAULT ''",
    "ALTER TABLE claims ADD COLUMN carrier_claim_number TEXT NOT NULL DEFAULT ''",
    'ALTER TABLE claims ADD COLUMN amount_received_minor INTEGER',
    'ALTER TABLE claims ADD COLUMN closed_at TEXT',
    `UPDATE claims SET closed_at = coalesce(
       (SELECT at FROM activity_entries WHERE claim_id = claims.id AND kind = 'status'
        ORDER BY sequence DESC LIMIT 1),
       updated_at)
     WHERE status IN ('paid', 'denied', 'withdrawn')`,
    'ALTER TABLE line_items ADD COLUMN includes_shortage INTEGER NOT NULL DEFAULT 0',
    `CREATE TABLE adjustments (
      claim_id TEXT NOT NULL REFERENCES claims (id) ON DELETE CASCADE,
      id TEXT NOT NULL,
      label TEXT NOT NULL,
      amount_minor INTEGER NOT NULL,
      sort_order INTEGER NOT NULL,
      PRIMARY KEY (claim_id, id)
    ) STRICT, WITHOUT ROWID`,
    `CREATE INDEX claims_denied_with_next_action ON claims (archived, status, id)
     WHERE status = 'denied' AND (next_action > '' OR next_action_date > '') IS TRUE`,
    `CREATE TABLE backup_state (
      id INTEGER PRIMARY KEY CHECK (id = 1),
      last_backup_at TEXT,
      first_change_at TEXT,
      reminder_dismissed_at TEXT
    ) STRICT`,
  ],
];

const INITIAL_SCHEMA = [
  `CREATE TABLE categories (
    id TEXT PRIMARY KEY NOT NULL,
    name TEXT NOT NULL CHECK (length(name) BETWEEN 1 AND 30),
    name_key TEXT NOT NULL UNIQUE,
    color_index INTEGER NOT NULL CHECK (color_index >= 0),
    sale_count INTEGER NOT NULL DEFAULT 0,
    created_at TEXT NOT NULL
  )`,

  // sequence_number orders the sales that were logged within the same second.
  `CREATE TABLE sales (
    sequence_number INTEGER PRIMARY KEY,
    id TEXT NOT NULL UNIQUE,
    product_name TEXT NOT NULL CHECK (length(product_name) BETWEEN 1 AND 60),
    product_key TEXT NOT NULL,
    search_key TEXT NOT NULL,
    unit_amount_minor INTEGER NOT NULL CHECK (
      unit_amount_minor BETWEEN 1 AND 999999999
      AND unit_amount_minor = CAST(unit_amount_minor AS INTEGER)
    ),
    quantity INTEGER NOT NULL CHECK (
      quantity BETWEEN 1 AND 9999 AND quantity = CAST(quantity AS INTEGER)
    ),
    category_id TEXT REFERENCES categories (id) ON DELETE SET NULL,
    payment_method TEXT CHECK (payment_method IN ('cash', 'card', 'other')),
    note TEXT CHECK (length(note) BETWEEN 1 AND 280),
    sold_at TEXT NOT NULL CHECK (sold_at GLOB '????-??-??T??:??:??'),
    created_at TEXT NOT NULL,
    updated_at TEXT NOT NULL,
    deleted_at TEXT
  )`,

  // Covers a period's daily totals and its products, so that none reads the table.
  `CREATE INDEX sales_by_time ON sales (
    deleted_at, sold_at, sequence_number,
    unit_amount_minor, quantity, payment_method, product_key, search_key
  )`,
  // Sums a year's payment split without the sort of GROUP BY, which takes three times as long.
  `CREATE INDEX sales_by_payment ON sales (
    payment_method, deleted_at, sold_at, sequence_number, unit_amount_minor, quantity, search_key
  )`,
  // Finds a product's last sale, and covers its totals for a period.
  `CREATE INDEX sales_by_product ON sales (
    product_key, deleted_at, sold_at, sequence_number, unit_amount_minor, quantity
  )`,
  // Holds each category's sales by payment method, so that a report's subtotals need no sorting.
  `CREATE INDEX sales_by_category ON sales (
    category_id, payment_method, deleted_at, sold_at, unit_amount_minor, quantity
  )`,

  // A category's sale count has no period, so counting on demand would read every sale.
  `CREATE TRIGGER count_inserted_sale AFTER INSERT ON sales WHEN NEW.deleted_at IS NULL BEGIN
    UPDATE categories SET sale_count = sale_count + 1 WHERE id = NEW.category_id;
  END`,
  `CREATE TRIGGER count_deleted_sale AFTER DELETE ON sales WHEN OLD.deleted_at IS NULL BEGIN
    UPDATE categories SET sale_count = sale_count - 1 WHERE id = OLD.category_id;
  END`,
  `CREATE TRIGGER count_updated_sale AFTER UPDATE OF category_id, deleted_at ON sales BEGIN
    UPDATE categories SET sale_count = sale_count - 1
      WHERE id = OLD.category_id AND OLD.deleted_at IS NULL;
    UPDATE categories SET sale_count = sale_count + 1
      WHERE id = NEW.category_id AND NEW.deleted_at IS NULL;
  END`,

  // Holds the quick-sale tiles still for one day. It is rebuilt from the sales, so no backup has it.
  `CREATE TABLE quick_sale_tiles (
    tile_index INTEGER PRIMARY KEY,
    product_key TEXT NOT NULL,
    assigned_on TEXT NOT NULL
  )`,

  `CREATE TABLE profile (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    owner_name TEXT NOT NULL DEFAULT '',
    company TEXT NOT NULL DEFAULT '',
    email TEXT NOT NULL DEFAULT '',
    contact_line TEXT NOT NULL DEFAULT '',
    logo_path TEXT
  )`,
  'INSERT INTO profile (id) VALUES (1)',

  `CREATE TABLE settings (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    currency_symbol TEXT NOT NULL CHECK (length(currency_symbol) BETWEEN 1 AND 4),
    currency_position TEXT NOT NULL CHECK (currency_position IN ('before', 'after')),
    language TEXT NOT NULL CHECK (language IN ('en', 'fr')),
    theme TEXT NOT NULL CHECK (theme IN ('dark', 'light')),
    reminder_enabled INTEGER NOT NULL CHECK (reminder_enabled IN (0, 1)),
    reminder_notification_id TEXT,
    reminder_permission_requested INTEGER NOT NULL CHECK (reminder_permission_requested IN (0, 1)),
    default_payment_method TEXT CHECK (default_payment_method IN ('cash', 'card', 'other')),
    last_backup_at TEXT,
    uncovered_change_count INTEGER NOT NULL DEFAULT 0,
    first_uncovered_change_at TEXT
  )`,

  // An uncovered change is one that no backup holds. sold_at shows neither backdating nor an edit.
  `CREATE TRIGGER track_inserted_sale AFTER INSERT ON sales BEGIN
    UPDATE settings SET uncovered_change_count = uncovered_change_count + 1,
      first_uncovered_change_at = COALESCE(first_uncovered_change_at, NEW.updated_at);
  END`,
  `CREATE TRIGGER track_updated_sale AFTER UPDATE OF updated_at, deleted_at ON sales BEGIN
    UPDATE settings SET uncovered_change_count = uncovered_change_count + 1,
      first_uncovered_change_at =
        COALESCE(first_uncovered_change_at, NEW.deleted_at, OLD.deleted_at, NEW.updated_at);
  END`,
];

/** The entry at index n upgrades schema version n to n + 1. Never edit a released entry. */
export const MIGRATIONS: readonly (readonly string[])[] = [INITIAL_SCHEMA];

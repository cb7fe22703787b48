-- A user's totals and weeks are read from these indexes alone, with no visit to the table.
CREATE INDEX orders_recycler_progress ON orders (recycler_id, completed_at) INCLUDE (final_count)
  WHERE status = 'completed';
CREATE INDEX orders_collector_progress ON orders (collector_id, completed_at) INCLUDE (final_count)
  WHERE status = 'completed';

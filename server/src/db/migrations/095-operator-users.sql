CREATE VIEW operator.accounts AS
SELECT id, email, escape_formulas(display_name) AS display_name,
  convert_to_ron(balance_bani) AS balance_ron, convert_to_ron(reserved_bani) AS reserved_ron,
  completed_pickup_count, created_at, suspended_at
FROM users
WHERE email IS NOT NULL;

CREATE INDEX orders_short_count ON orders (picked_up_at) WHERE actual_count < declared_count;

-- Collectors who recorded fewer bottles than were posted, three times or more in 30 days.
CREATE VIEW operator.repeated_short_counts AS
SELECT users.id, escape_formulas(users.display_name) AS display_name,
  escape_formulas(users.email) AS email,
  short_order_count, missing_bottle_count, last_picked_up_at,
  users.completed_pickup_count, users.suspended_at
FROM (
  SELECT collector_id, count(*) AS short_order_count,
    sum(declared_count - actual_count) AS missing_bottle_count,
    max(picked_up_at) AS last_picked_up_at
  FROM orders
  WHERE actual_count < declared_count AND picked_up_at > now() - interval '30 days'
  GROUP BY collector_id HAVING count(*) >= 3
) AS short_counts JOIN users ON users.id = collector_id
ORDER BY short_order_count DESC, users.id;

CREATE INDEX order_events_recent_releases ON order_events (created_at)
  WHERE kind IN ('released', 'expired');

-- Collectors whose claims were released or expired three times or more in 30 days.
CREATE VIEW operator.repeated_releases AS
SELECT users.id, escape_formulas(users.display_name) AS display_name,
  escape_formulas(users.email) AS email,
  release_count, expiry_count, last_released_at,
  users.completed_pickup_count, users.suspended_at
FROM (
  SELECT collector_id,
    count(*) FILTER (WHERE kind = 'released') AS release_count,
    count(*) FILTER (WHERE kind = 'expired') AS expiry_count,
    max(created_at) AS last_released_at
  FROM order_events
  WHERE kind IN ('released', 'expired') AND actor_role <> 'operator'
    AND created_at > now() - interval '30 days'
  GROUP BY collector_id HAVING count(*) >= 3
) AS releases JOIN users ON users.id = collector_id
ORDER BY release_count + expiry_count DESC, users.id;

-- Locks a user, and raises an error while an earlier suspension or reinstatement is unapplied.
CREATE FUNCTION lock_undecided_user(target_id uuid) RETURNS users LANGUAGE plpgsql AS $$
DECLARE
  account users;
BEGIN
  SELECT * INTO account FROM users WHERE id = target_id AND deleted_at IS NULL FOR NO KEY UPDATE;
  IF NOT FOUND THEN
    RAISE EXCEPTION 'No user has the id %', target_id;
  END IF;
  IF EXISTS (
    SELECT FROM operator_decisions
    WHERE user_id = target_id AND applied_at IS NULL AND kind IN ('suspend_user', 'reinstate_user')
  ) THEN
    RAISE EXCEPTION 'The server has not yet applied the last decision on user %', target_id;
  END IF;
  RETURN account;
END
$$;

CREATE FUNCTION operator.suspend_user(id anycompatible, reason text) RETURNS text
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
DECLARE
  account users := lock_undecided_user(id::uuid);
BEGIN
  IF account.suspended_at IS NOT NULL THEN
    RAISE EXCEPTION 'User % is already suspended', id;
  END IF;
  INSERT INTO operator_decisions (kind, user_id, note)
  VALUES ('suspend_user', account.id, require_text(reason, 'reason'));
  RETURN format('suspended %s', account.email);
END
$$;

CREATE FUNCTION operator.reinstate_user(id anycompatible, reason text) RETURNS text
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
DECLARE
  account users := lock_undecided_user(id::uuid);
BEGIN
  IF account.suspended_at IS NULL THEN
    RAISE EXCEPTION 'User % is not suspended', id;
  END IF;
  INSERT INTO operator_decisions (kind, user_id, note)
  VALUES ('reinstate_user', account.id, require_text(reason, 'reason'));
  RETURN format('reinstated %s', account.email);
END
$$;
